import { z } from 'zod';

import type { AppleCredentials } from './auth/appleClient';
import { parseStoreSettings, type StoreSettings } from './billing/storeSettings';

/** Express's names for the address ranges that a proxy beside the server connects from. */
export const PRIVATE_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];

const APPLE_VARIABLES = [
  'APPLE_BUNDLE_ID',
  'APPLE_TEAM_ID',
  'APPLE_KEY_ID',
  'APPLE_PRIVATE_KEY',
] as const;

const listSchema = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

const environmentSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Expected a postgres:// URL' }),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }),
    PUBLIC_URL: z
      .url({ error: 'Expected an https:// URL' })
      .regex(
        /^(https:\/\/[^/?#]+|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?)\/?$/i,
        'Expected an https:// URL without a path',
      )
      .transform((url) => new URL(url)),
    MEDIA_DIRECTORY: z.string({ error: 'Expected the path of a directory' }),
    HOST: z.string().optional(),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    MAIL_FROM: z.string().optional(),
    MAPBOX_PUBLIC_TOKEN: z.string().startsWith('pk.', 'Expected a public token').optional(),
    TRUSTED_PROXIES: listSchema.default(PRIVATE_NETWORKS),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    GOOGLE_CLIENT_IDS: listSchema.default([]),
    APPLE_BUNDLE_ID: z.string().optional(),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: z
      .string()
      .startsWith('-----BEGIN PRIVATE KEY-----', 'Expected the contents of a .p8 file')
      .transform((key) => key.replaceAll('\\n', '\n'))
      .optional(),
  })
  .refine(
    (values) =>
      APPLE_VARIABLES.every((name) => values[name]) ||
      APPLE_VARIABLES.every((name) => !values[name]),
    `Expected all or none of ${APPLE_VARIABLES.join(', ')}`,
  );

export interface Config {
  databaseUrl: string;
  smtpUrl: string;
  publicUrl: string;
  mediaDirectory: string;
  host: string | undefined;
  port: number;
  mailFrom: string;
  mapboxToken: string | undefined;
  trustedProxies: string[];
  logLevel: string;
  googleClientIds: string[];
  appleCredentials: AppleCredentials | null;
  storeSettings: StoreSettings;
}

function getAppleCredentials({
  APPLE_BUNDLE_ID: bundleId,
  APPLE_TEAM_ID: teamId,
  APPLE_KEY_ID: keyId,
  APPLE_PRIVATE_KEY: privateKey,
}: z.infer<typeof environmentSchema>): AppleCredentials | null {
  return bundleId && teamId && keyId && privateKey ? { bundleId, teamId, keyId, privateKey } : null;
}

/** A blank variable counts as unset. The error names every invalid variable and no value. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data: values, error } = environmentSchema.safeParse(Object.fromEntries(entries));
  if (error) throw new Error(`Invalid configuration:\n${z.prettifyError(error)}`);

  return {
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    publicUrl: values.PUBLIC_URL.origin,
    mediaDirectory: values.MEDIA_DIRECTORY,
    host: values.HOST,
    port: values.PORT,
    mailFrom: values.MAIL_FROM ?? `Furrow <no-reply@${values.PUBLIC_URL.hostname}>`,
    mapboxToken: values.MAPBOX_PUBLIC_TOKEN,
    trustedProxies: values.TRUSTED_PROXIES,
    logLevel: values.LOG_LEVEL,
    googleClientIds: values.GOOGLE_CLIENT_IDS,
    appleCredentials: getAppleCredentials(values),
    storeSettings: parseStoreSettings(environment),
  };
}
