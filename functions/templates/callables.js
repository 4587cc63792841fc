export const templateCallables = {};
