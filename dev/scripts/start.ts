import concurrently from 'concurrently';

import { checkPrerequisites, REPOSITORY_DIRECTORY, SERVER_DIRECTORY } from './checkPrerequisites';

const apiPort = process.env.PORT ?? '3000';
const metroPort = process.env.METRO_PORT ?? '8081';

const INSTRUCTIONS = `
Aiteru is starting, with sample data and test accounts. Ctrl-C stops it.

  Browser preview  http://localhost:${metroPort} (use the browser's phone-sized view)
  Phone            join this computer's network, and scan the QR code below with Expo Go for SDK 55;
                   in a development build, open http://<this computer's address>:${metroPort}
  API              http://localhost:${apiPort}
`;

async function startDevelopment(): Promise<void> {
  await checkPrerequisites();
  console.log(INSTRUCTIONS);

  const { result } = concurrently(
    [
      { name: 'server', command: 'npm run --silent dev', cwd: SERVER_DIRECTORY, env: { PORT: apiPort } },
      {
        name: 'app',
        command: `expo start dev --port ${metroPort}`,
        cwd: REPOSITORY_DIRECTORY,
        // Expo shows its QR code and reads its shortcut keys only when it owns the terminal.
        raw: true,
        // Without EXPO_OFFLINE, Expo fails to start when it cannot reach expo.dev.
        env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_DEV_API_PORT: apiPort },
      },
    ],
    { killOthersOn: ['success', 'failure'], successCondition: 'first' },
  );
  // concurrently has already printed which command failed.
  process.exitCode = await result.then(
    () => 0,
    () => 1,
  );
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
