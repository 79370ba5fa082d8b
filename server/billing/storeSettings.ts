import { z } from 'zod';

import {
  groupTextSchema,
  parseVariableGroup,
  privateKeySchema,
  type Environment,
} from '../environment';
import type { Clock } from '../time';
import { createAppStoreVerifier, type AppStoreSettings } from './appStoreVerifier';
import { createPlayStoreVerifier, type PlayStoreSettings } from './playStoreVerifier';
import type { StoreVerifier } from './storeVerifier';

const certificatesSchema = groupTextSchema
  .transform((text) => text.replace(/\s/g, '').split(','))
  .pipe(z.array(z.base64('Expected comma-separated base64 DER certificates').min(1)));

const appStoreSchema = z
  .object({
    APP_STORE_BUNDLE_ID: groupTextSchema,
    APP_STORE_APP_ID: groupTextSchema.regex(/^\d+$/, 'Expected the numeric Apple ID of the app'),
    APP_STORE_ISSUER_ID: groupTextSchema,
    APP_STORE_KEY_ID: groupTextSchema,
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
    PLAY_STORE_PACKAGE_NAME: groupTextSchema,
    PLAY_STORE_CLIENT_EMAIL: groupTextSchema,
    PLAY_STORE_PRIVATE_KEY: privateKeySchema,
  })
  .transform((values): PlayStoreSettings => ({
    packageName: values.PLAY_STORE_PACKAGE_NAME,
    clientEmail: values.PLAY_STORE_CLIENT_EMAIL,
    privateKey: values.PLAY_STORE_PRIVATE_KEY,
  }));

/** Null disables a store. */
export interface StoreSettings {
  appStore: AppStoreSettings | null;
  playStore: PlayStoreSettings | null;
}

export function parseStoreSettings(environment: Environment): StoreSettings {
  return {
    appStore: parseVariableGroup(environment, appStoreSchema),
    playStore: parseVariableGroup(environment, playStoreSchema),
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
