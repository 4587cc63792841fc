import { createOrganisationSchema } from '@rotaline/domain';

import { createOrganisation } from './createOrganisation.js';

export const organisationCallables = {
  createOrganisation: {
    access: 'signedIn',
    schema: createOrganisationSchema,
    handler: createOrganisation,
  },
};
