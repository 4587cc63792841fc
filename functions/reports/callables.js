export const reportCallables = {};
