export const taggingSettings = {};
