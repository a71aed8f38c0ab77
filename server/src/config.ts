import proxyAddress from 'proxy-addr';
import { z } from 'zod';

const listSchema = z.string().transform((list) => list.split(',').map((item) => item.trim()));

function isValidProxyList(proxies: string[]): boolean {
  try {
    proxyAddress.compile(proxies);
    return true;
  } catch {
    return false;
  }
}

const databaseSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
});

const serverSchema = databaseSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  ENCRYPTION_KEY: z.string().regex(/^[0-9a-f]{64}$/i, 'must be 64 hexadecimal digits'),
  MAIL_FROM: z.email().default('no-reply@localhost'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXIES: listSchema
    .refine(isValidProxyList, 'must be IP addresses or CIDR ranges, separated by commas')
    .default([]),
});

const storeSchema = z.object({
  PRO_PRODUCT_IDS: listSchema,
  ALLOW_TEST_PURCHASES: z.stringbool().default(false),
});

const appStoreSchema = storeSchema
  .extend({
    APP_STORE_BUNDLE_ID: z.string(),
    APP_STORE_APP_ID: z.coerce.number().int().positive(),
    APP_STORE_ROOT_CERTIFICATE_FILE: z.string(),
    APP_STORE_KEY_FILE: z.string(),
    APP_STORE_KEY_ID: z.string(),
    APP_STORE_ISSUER_ID: z.string(),
  })
  .transform((variables) => ({
    bundleId: variables.APP_STORE_BUNDLE_ID,
    appId: variables.APP_STORE_APP_ID,
    rootCertificateFile: variables.APP_STORE_ROOT_CERTIFICATE_FILE,
    keyFile: variables.APP_STORE_KEY_FILE,
    keyId: variables.APP_STORE_KEY_ID,
    issuerId: variables.APP_STORE_ISSUER_ID,
    productIds: variables.PRO_PRODUCT_IDS,
    allowTestPurchases: variables.ALLOW_TEST_PURCHASES,
  }));

const googlePlaySchema = storeSchema
  .extend({
    GOOGLE_PLAY_PACKAGE_NAME: z.string(),
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: z.string(),
  })
  .transform((variables) => ({
    packageName: variables.GOOGLE_PLAY_PACKAGE_NAME,
    serviceAccountFile: variables.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE,
    productIds: variables.PRO_PRODUCT_IDS,
    allowTestPurchases: variables.ALLOW_TEST_PURCHASES,
  }));

export type AppStoreConfig = z.infer<typeof appStoreSchema>;
export type GooglePlayConfig = z.infer<typeof googlePlaySchema>;

export interface Config {
  databaseUrl: string;
  smtpUrl: string;
  encryptionKey: Buffer;
  mailFrom: string;
  host: string;
  port: number;
  logLevel: string;
  trustedProxies: string[];
  appStore?: AppStoreConfig;
  googlePlay?: GooglePlayConfig;
}

/** Validates `environment`. The error names each invalid variable and never its value. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = parseVariables(serverSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    encryptionKey: Buffer.from(variables.ENCRYPTION_KEY, 'hex'),
    mailFrom: variables.MAIL_FROM,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    trustedProxies: variables.TRUSTED_PROXIES,
    appStore: parseOptionalGroup('APP_STORE_', appStoreSchema, environment),
    googlePlay: parseOptionalGroup('GOOGLE_PLAY_', googlePlaySchema, environment),
  };
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseVariables(databaseSchema, environment).DATABASE_URL;
}

/** Requires all of `schema` once any variable whose name starts with `prefix` is set. */
function parseOptionalGroup<Output>(
  prefix: string,
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output | undefined {
  const isSet = Object.entries(environment).some(
    ([name, value]) => name.startsWith(prefix) && value,
  );
  return isSet ? parseVariables(schema, environment) : undefined;
}

/** An empty variable counts as unset. */
function parseVariables<Output>(schema: z.ZodType<Output>, environment: NodeJS.ProcessEnv): Output {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
