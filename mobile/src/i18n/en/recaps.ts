export const recaps = {};
