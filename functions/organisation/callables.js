export const organisationCallables = {};
