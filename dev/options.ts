const defaultOptions = {
  host: process.env.EXPO_PUBLIC_DEV_HOST || '127.0.0.1',
  apiPort: Number(process.env.EXPO_PUBLIC_API_PORT || 8000),
  realtimePort: Number(process.env.EXPO_PUBLIC_REALTIME_PORT || 8001),
  simulatorPort: Number(process.env.EXPO_PUBLIC_SIMULATOR_PORT || 8002),
  showsDevMenu: true,
};

declare global {
  /** Set by the end-to-end tests before the bundle loads. */
  var porchlightDevOptions: Partial<typeof defaultOptions> | undefined;
}

export const devOptions = { ...defaultOptions, ...globalThis.porchlightDevOptions };
