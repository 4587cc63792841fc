export const closureCallables = {};
