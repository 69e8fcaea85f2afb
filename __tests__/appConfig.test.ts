import createConfig from '../app.config';

const PRODUCTION_ENVIRONMENT = {
  NODE_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client',
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: 'android-client',
  EXPO_PUBLIC_CONTACT_EMAIL: 'support@example.com',
};

function resolveConfig(environment) {
  const replacedProperty = jest.replaceProperty(process, 'env', environment);
  try {
    return createConfig({ config: { name: 'Aiteru' } });
  } finally {
    replacedProperty.restore();
  }
}

it('accepts a complete production environment', () => {
  expect(resolveConfig(PRODUCTION_ENVIRONMENT).name).toBe('Aiteru');
});

it('needs no settings outside production', () => {
  expect(resolveConfig({ NODE_ENV: 'development' }).name).toBe('Aiteru');
});

it('names every missing production setting', () => {
  const environment = {
    ...PRODUCTION_ENVIRONMENT,
    EXPO_PUBLIC_API_URL: '',
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: undefined,
  };

  expect(() => resolveConfig(environment)).toThrow('needs EXPO_PUBLIC_API_URL, EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID.');
});

it.each(['http://api.example.com', 'api.example.com'])('rejects the production API URL %s', (apiUrl) => {
  expect(() => resolveConfig({ ...PRODUCTION_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
    'needs an https:// URL',
  );
});
