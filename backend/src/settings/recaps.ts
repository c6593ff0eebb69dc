export const recapSettings = {};
