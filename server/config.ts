import { z } from 'zod';

import type { AppleCredentials } from './account/auth/appleClient';
import { parseStoreSettings, type StoreSettings } from './billing/storeSettings';
import {
  groupTextSchema,
  parseVariableGroup,
  parseVariables,
  privateKeySchema,
  type Environment,
} from './environment';

/** Express's names for the address ranges that a proxy beside the server connects from. */
export const PRIVATE_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];

const listSchema = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(PRIVATE_NETWORKS)],
  'Expected an IP address or a subnet',
);

const environmentSchema = z.object({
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
  TRUSTED_PROXIES: listSchema.pipe(z.array(proxySchema)).default(PRIVATE_NETWORKS),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  GOOGLE_CLIENT_IDS: listSchema.default([]),
});

const appleSchema = z
  .object({
    APPLE_BUNDLE_ID: groupTextSchema,
    APPLE_TEAM_ID: groupTextSchema,
    APPLE_KEY_ID: groupTextSchema,
    APPLE_PRIVATE_KEY: privateKeySchema,
  })
  .transform((values): AppleCredentials => ({
    bundleId: values.APPLE_BUNDLE_ID,
    teamId: values.APPLE_TEAM_ID,
    keyId: values.APPLE_KEY_ID,
    privateKey: values.APPLE_PRIVATE_KEY,
  }));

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

export function parseConfig(environment: Environment): Config {
  const values = parseVariables(environment, environmentSchema);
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
    appleCredentials: parseVariableGroup(environment, appleSchema),
    storeSettings: parseStoreSettings(environment),
  };
}
