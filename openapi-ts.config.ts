import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    { name: '@hey-api/sdk', operations: { strategy: 'single', containerName: 'AiteruApi' } },
    // Validators for the API data that the app caches on the device.
    { name: 'valibot', requests: false, responses: false },
  ],
});
