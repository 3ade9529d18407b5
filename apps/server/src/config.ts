import { SERVER_AI_TIMEOUT_MS } from '@coach/core/api';
import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

const countSchema = z.coerce.number().int().positive();
const httpUrlSchema = z.url({ protocol: /^https?$/, abort: true });
const listSchema = z
  .string()
  .transform((text) => text.split(/[\s,]+/).filter(Boolean))
  .default([]);

function isHttpsOrLoopback(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(hostname);
}

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: countSchema.default(10),
});
export type DatabaseConfig = z.infer<typeof databaseConfigSchema>;

export const serverConfigSchema = databaseConfigSchema.extend({
  SECRET_KEY: z.string().min(32, 'must have at least 32 characters'),
  PUBLIC_URL: httpUrlSchema.refine(isHttpsOrLoopback, 'must use https://, except on loopback'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  CORS_ORIGINS: listSchema.pipe(z.array(httpUrlSchema.transform((url) => new URL(url).origin))),
  TRUSTED_PROXIES: listSchema.pipe(
    z.array(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
        'must list IP addresses, CIDR ranges, "loopback" or "uniquelocal"',
      ),
    ),
  ),
  AI_DAILY_ALLOWANCE: countSchema.default(300),
  AI_TIMEOUT_MS: countSchema.max(SERVER_AI_TIMEOUT_MS).default(SERVER_AI_TIMEOUT_MS),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;

export const modelConfigSchema = z.object({
  // Required, because the openai client calls OpenAI's own service when it has no base URL.
  MODEL_BASE_URL: httpUrlSchema,
  MODEL_NAME: z.string(),
  MODEL_API_KEY: z.string().optional(),
  MODEL_MAX_TOKENS: countSchema.default(2000),
  MODEL_MAX_TOKENS_PARAMETER: z.enum(['max_tokens', 'max_completion_tokens']).default('max_tokens'),
  MODEL_TEMPERATURE: z.coerce.number().min(0).max(2).default(0),
});
export type ModelConfig = z.infer<typeof modelConfigSchema>;

export const productionConfigSchema = serverConfigSchema.extend(modelConfigSchema.shape);

/** Throws one error that names every missing or invalid setting, and none of their values. */
export function parseConfig<Config>(schema: z.ZodType<Config>, environment: Environment): Config {
  // A line such as `MODEL_API_KEY=` means that the setting is absent.
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(settings);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in settings ? `  ${name}: ${issue.message}` : `  ${name} is missing`;
  });
  throw new Error(['Invalid settings:', ...problems].join('\n'));
}
