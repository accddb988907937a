const firstPort = Number(process.env.E2E_FIRST_PORT ?? 8100);

export const PORTS = {
  apiPort: firstPort,
  realtimePort: firstPort + 1,
  simulatorPort: firstPort + 2,
  previewPort: firstPort + 3,
};

export const API_URL = `http://127.0.0.1:${PORTS.apiPort}`;
export const SOCKET_URL = `ws://127.0.0.1:${PORTS.realtimePort}/ws`;
export const SIMULATOR_URL = `http://127.0.0.1:${PORTS.simulatorPort}`;
export const PREVIEW_URL = `http://localhost:${PORTS.previewPort}`;
