export const autoFillCallables = {};
