// Starts the dev server and the app's dev entry. When either stops, so does the other.
const { concurrently } = require('concurrently');

const { DEV_HOST, API_PORT, REALTIME_PORT, SIMULATOR_PORT, PREVIEW_PORT = '8081' } = process.env;

const phoneHint = DEV_HOST
  ? `open a development build (npm run ios, npm run android) and enter http://${DEV_HOST}:${PREVIEW_PORT}`
  : "run DEV_HOST=<this computer's LAN address> npm run dev";
console.log(`\nPreview: http://localhost:${PREVIEW_PORT}\nOn a phone: ${phoneHint}\n`);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev:server' },
    {
      name: 'app',
      command: `expo start dev --dev-client --port ${PREVIEW_PORT} ${DEV_HOST ? '--lan' : '--localhost'}`,
      env: {
        // The project uses no Expo account or service.
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_DEV_HOST: DEV_HOST,
        EXPO_PUBLIC_API_PORT: API_PORT,
        EXPO_PUBLIC_REALTIME_PORT: REALTIME_PORT,
        EXPO_PUBLIC_SIMULATOR_PORT: SIMULATOR_PORT,
      },
    },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: ['magenta', 'cyan'] },
);

result.catch(() => {
  process.exitCode = 1;
});
