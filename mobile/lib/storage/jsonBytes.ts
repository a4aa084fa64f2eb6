import type { z } from 'zod';

export function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

/** @throws if `bytes` are not JSON that matches `schema`. */
export function decodeJson<Value>(bytes: Uint8Array, schema: z.ZodType<Value>): Value {
  return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
}
