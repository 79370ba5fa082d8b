import { z } from 'zod';

import type { Clock } from '../time';
import { createAppStoreVerifier, type AppStoreSettings } from './appStoreVerifier';
import { createPlayStoreVerifier, type PlayStoreSettings } from './playStoreVerifier';
import type { StoreVerifier } from './storeVerifier';

type Environment = Record<string, string | undefined>;

const textSchema = z
  .string({ error: 'Expected a value, as the store has other variables' })
  .trim()
  .min(1);
const privateKeySchema = textSchema
  .startsWith('-----BEGIN PRIVATE KEY-----', 'Expected a PEM private key')
  .transform((key) => key.replaceAll('\\n', '\n'));
const certificatesSchema = textSchema
  .transform((text) => text.replace(/\s/g, '').split(','))
  .pipe(z.array(z.base64('Expected comma-separated base64 DER certificates').min(1)));

const appStoreSchema = z
  .object({
    APP_STORE_BUNDLE_ID: textSchema,
    APP_STORE_APP_ID: textSchema.regex(/^\d+$/, 'Expected the numeric Apple ID of the app'),
    APP_STORE_ISSUER_ID: textSchema,
    APP_STORE_KEY_ID: textSchema,
    APP_STORE_PRIVATE_KEY: privateKeySchema,
    APP_STORE_ROOT_CERTIFICATES: certificatesSchema,
  })
  .transform((values): AppStoreSettings => ({
    bundleId: values.APP_STORE_BUNDLE_ID,
    appId: Number(values.APP_STORE_APP_ID),
    issuerId: values.APP_STORE_ISSUER_ID,
    keyId: values.APP_STORE_KEY_ID,
    privateKey: values.APP_STORE_PRIVATE_KEY,
    rootCertificates: values.APP_STORE_ROOT_CERTIFICATES.map((text) => Buffer.from(text, 'base64')),
  }));

const playStoreSchema = z
  .object({
    PLAY_STORE_PACKAGE_NAME: textSchema,
    PLAY_STORE_CLIENT_EMAIL: textSchema,
    PLAY_STORE_PRIVATE_KEY: privateKeySchema,
  })
  .transform((values): PlayStoreSettings => ({
    packageName: values.PLAY_STORE_PACKAGE_NAME,
    clientEmail: values.PLAY_STORE_CLIENT_EMAIL,
    privateKey: values.PLAY_STORE_PRIVATE_KEY,
  }));

/** Null switches a store off. */
export interface StoreSettings {
  appStore: AppStoreSettings | null;
  playStore: PlayStoreSettings | null;
}

function parseGroup<T>(environment: Environment, prefix: string, schema: z.ZodType<T>): T | null {
  const isConfigured = Object.entries(environment).some(
    ([name, value]) => name.startsWith(prefix) && value?.trim(),
  );
  if (!isConfigured) return null;
  const { data: settings, error } = schema.safeParse(environment);
  if (error) throw new Error(`Invalid configuration:\n${z.prettifyError(error)}`);
  return settings;
}

/** A store takes all of its variables or none. The error names each invalid one and no value. */
export function parseStoreSettings(environment: Environment): StoreSettings {
  return {
    appStore: parseGroup(environment, 'APP_STORE_', appStoreSchema),
    playStore: parseGroup(environment, 'PLAY_STORE_', playStoreSchema),
  };
}

export function createStoreVerifiers(
  { appStore, playStore }: StoreSettings,
  clock: Clock,
): StoreVerifier[] {
  return [
    appStore && createAppStoreVerifier(appStore),
    playStore && createPlayStoreVerifier(playStore, clock),
  ].filter((verifier) => verifier !== null);
}
