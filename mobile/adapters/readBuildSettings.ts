import Constants from 'expo-constants';
import { z } from 'zod';

const buildSettingsSchema = z.object({
  apiUrl: z.string(),
  appVersion: z.string(),
  mapboxAccessToken: z.string(),
  googleWebClientId: z.string().optional(),
  googleIosClientId: z.string().optional(),
});

/** Reads the settings that app.config.ts embedded at build time. */
export function readBuildSettings(): z.infer<typeof buildSettingsSchema> {
  return buildSettingsSchema.parse(Constants.expoConfig?.extra);
}
