import { z } from 'zod';
import { parseInput } from './inputError';

const addressListSchema = z
  .string()
  .transform(list => list.split(',').map(address => address.trim()))
  .pipe(
    z.array(
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
        error: 'Expected an IP address or a CIDR range',
      }),
    ),
  );

const environmentSchema = z
  .object({
    DATABASE_URL: z
      .string('Required, as postgres://user:password@host:5432/database')
      .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    TRUSTED_PROXIES: addressListSchema.default([]),
    RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
  })
  .transform(environment => ({
    databaseUrl: environment.DATABASE_URL,
    host: environment.HOST,
    port: environment.PORT,
    trustedProxies: environment.TRUSTED_PROXIES,
    rateLimitPerMinute: environment.RATE_LIMIT_PER_MINUTE,
  }));

export type ServerConfig = z.infer<typeof environmentSchema>;

/** An empty variable counts as unset. */
export function readConfig(
  environment: Record<string, string | undefined> = process.env,
): ServerConfig {
  const variables = Object.entries(environment).filter(([, value]) => value);
  return parseInput(
    environmentSchema,
    Object.fromEntries(variables),
    'Invalid environment variables:',
  );
}
