import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
});

export interface Config {
  databaseUrl: string;
  host: string;
  port: number;
}

/** Validates `environment`. The error names each invalid variable and never its value. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  const { DATABASE_URL, HOST, PORT } = result.data;
  return { databaseUrl: DATABASE_URL, host: HOST, port: PORT };
}
