export const addDevice = {};
