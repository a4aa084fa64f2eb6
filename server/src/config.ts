import { z } from 'zod';

const REQUIRED = { error: 'Required' };

const publicUrlSchema = z
  .url({
    protocol: /^https?$/,
    error: 'Expected a URL such as https://maps.example.com',
    abort: true,
  })
  .refine(
    (url) => new URL(url).href === `${new URL(url).origin}/`,
    'Expected an origin with no path',
  )
  .transform((url) => new URL(url).origin);

const trustedProxiesSchema = z
  .string()
  .transform((text) => text.split(',').map((entry) => entry.trim()))
  .pipe(
    z.array(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
        'Expected an IP address or a CIDR range',
      ),
    ),
  );

const environmentSchema = z.object({
  DATABASE_URL: z.string(REQUIRED).regex(/^postgres(ql)?:\/\//, 'Expected a postgresql:// URL'),
  PUBLIC_URL: z.string(REQUIRED).pipe(publicUrlSchema),
  SMTP_URL: z
    .string(REQUIRED)
    .pipe(z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' })),
  MAIL_FROM: z.string(REQUIRED).includes('@', 'Expected an e-mail address'),
  MAP_DATA_DIR: z.string(REQUIRED),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: trustedProxiesSchema.default([]),
  LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
});

export type Config = z.infer<typeof environmentSchema>;

/**
 * Validates the environment, in which an empty variable counts as unset.
 * @throws Error that names each invalid variable but not its value, which can hold a password.
 */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const setVariables = Object.entries(environment).filter(([, value]) => value);
  const result = environmentSchema.safeParse(Object.fromEntries(setVariables));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new Error(['Invalid configuration. See .env.example.', ...lines].join('\n'));
}
