export const HOLD_DURATION_MS = 800;
export const COMMAND_TIMEOUT_MS = 10_000;
export const REQUEST_TIMEOUT_MS = 15_000;
export const TRANSITION_DURATION_MS = 220;
export const PULSE_DURATION_MS = 900;
