import type { ConfigContext, ExpoConfig } from 'expo/config';
import { z } from 'zod';

const environmentSchema = z
  .object({
    // An unset variant gets the release rules.
    APP_VARIANT: z.enum(['development', 'release']).default('release'),
    // Expo sets `production` for a release bundle, even if .env selects the development variant.
    NODE_ENV: z.string().optional(),
    API_URL: z.url({ protocol: /^https?$/, error: "Expected the server's address" }),
    MAPBOX_ACCESS_TOKEN: z
      .string({ error: 'Expected a public Mapbox token, which starts with "pk."' })
      .startsWith('pk.'),
    APPLE_TEAM_ID: z.string().optional(),
    GOOGLE_WEB_CLIENT_ID: z.string().optional(),
    GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  })
  .refine(
    ({ APP_VARIANT, NODE_ENV, API_URL }) =>
      (APP_VARIANT === 'development' && NODE_ENV !== 'production') ||
      API_URL.startsWith('https://'),
    {
      path: ['API_URL'],
      error: 'Expected an https:// address in a release',
    },
  );

/** Google redirects to the iOS client id with its dot-separated parts reversed. */
function getGooglePlugins(iosClientId: string | undefined): NonNullable<ExpoConfig['plugins']> {
  if (!iosClientId) return [];
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

/** Adds the deployment's settings to app.json. `adapters/readBuildSettings.ts` reads `extra`. */
export default function buildAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const { data: environment, error } = environmentSchema.safeParse(process.env);
  if (error) throw new Error(`Invalid build environment:\n${z.prettifyError(error)}`);

  return {
    ...config,
    ios: { ...config.ios, appleTeamId: environment.APPLE_TEAM_ID },
    plugins: [...(config.plugins ?? []), ...getGooglePlugins(environment.GOOGLE_IOS_CLIENT_ID)],
    extra: {
      apiUrl: environment.API_URL.replace(/\/+$/, ''),
      appVersion: config.version,
      mapboxAccessToken: environment.MAPBOX_ACCESS_TOKEN,
      googleWebClientId: environment.GOOGLE_WEB_CLIENT_ID,
      googleIosClientId: environment.GOOGLE_IOS_CLIENT_ID,
    },
  };
}
