export const settingsCallables = {};
