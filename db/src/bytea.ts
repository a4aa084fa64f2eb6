import { customType } from 'drizzle-orm/pg-core';

/** Drizzle has no built-in column for PostgreSQL's binary type. */
export const bytea = customType<{ data: Buffer<ArrayBuffer> }>({ dataType: () => 'bytea' });
