export const staffCallables = {};
