import { updateReminderLeadSchema } from '@rotaline/domain';

import { updateReminderLead } from './updateReminderLead.js';

export const notificationCallables = {
  updateReminderLead: {
    access: 'worker',
    schema: updateReminderLeadSchema,
    handler: updateReminderLead,
  },
};
