export const timers = {};
