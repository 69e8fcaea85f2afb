import type { ConfigContext, ExpoConfig } from 'expo/config';

const REQUIRED_VARIABLES = [
  'EXPO_PUBLIC_API_URL',
  'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
  'EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID',
  'EXPO_PUBLIC_CONTACT_EMAIL',
];

function validateProductionEnvironment(environment: NodeJS.ProcessEnv): void {
  const missingNames = REQUIRED_VARIABLES.filter((name) => !environment[name]);
  if (missingNames.length > 0) {
    throw new Error(`A production build needs ${missingNames.join(', ')}. See .env.example.`);
  }
  const apiUrl = environment.EXPO_PUBLIC_API_URL ?? '';
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`EXPO_PUBLIC_API_URL is "${apiUrl}"; a production build needs an https:// URL.`);
  }
}

/** Adds to app.json what depends on the environment. Expo sets NODE_ENV to "production" for every release bundle. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  if (process.env.NODE_ENV === 'production') {
    validateProductionEnvironment(process.env);
  }
  // This plugin uploads source maps, and fails the native build when it has no token.
  const sentryPlugins = process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : [];
  return { ...config, plugins: [...(config.plugins ?? []), ...sentryPlugins] };
}
