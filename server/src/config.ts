import proxyAddr from 'proxy-addr';
import { z } from 'zod';
import { OperatorError } from './common/process.js';

const listSchema = z.string().transform((value) =>
  value
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean),
);

const timeoutSchema = z.coerce.number().int().min(100).max(3_600_000);

function isAddressList(addresses: string[]): boolean {
  try {
    proxyAddr.compile(addresses);
    return true;
  } catch {
    return false;
  }
}

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  /** Shorter than the app's request timeout, so that the app gets a 503 and not a timeout of its own. */
  DATABASE_TIMEOUT_MS: timeoutSchema.default(10_000),
});

/** The settings that the production and development entries share. */
export const serverConfigSchema = databaseConfigSchema.extend({
  /** The address to listen on. The default is every interface. */
  HOST: z.string().min(1).optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  SHUTDOWN_TIMEOUT_MS: timeoutSchema.default(20_000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  /** The reverse proxies whose X-Forwarded-For header is trusted. */
  TRUSTED_PROXIES: listSchema.refine(isAddressList, 'must list IP addresses or CIDR ranges').default([]),
  /** High, because a mobile carrier puts many subscribers behind one address. */
  ADDRESS_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(30_000),
});

export const productionConfigSchema = serverConfigSchema.extend({
  GOOGLE_CLIENT_IDS: listSchema.refine((ids) => ids.length > 0, 'must list at least one OAuth client id'),
  MEDIA_DIRECTORY: z.string().min(1),
});

export type DatabaseConfig = z.infer<typeof databaseConfigSchema>;
export type ServerConfig = z.infer<typeof serverConfigSchema>;

export function parseConfig<Schema extends z.ZodType>(schema: Schema, env: NodeJS.ProcessEnv): z.output<Schema> {
  const result = schema.safeParse(env);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path: [name], message }) => {
    const isSet = env[String(name)] !== undefined;
    return `  ${String(name)}: ${isSet ? message : 'is not set'}`;
  });
  throw new OperatorError(['Invalid configuration:', ...problems].join('\n'));
}
