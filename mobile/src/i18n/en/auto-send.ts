export const autoSend = {};
