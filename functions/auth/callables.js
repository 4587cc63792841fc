export const authCallables = {};
