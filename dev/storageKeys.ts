/** The dev entry's keys in AsyncStorage, which is localStorage in a browser. The acceptance tests preset them. */
export const DEV_STORAGE_KEYS = {
  settings: 'aiteru.dev.settings',
  apiUrl: 'aiteru.dev.apiUrl',
  sessionToken: 'aiteru.dev.sessionToken',
  revokedTokens: 'aiteru.dev.revokedTokens',
} as const;
