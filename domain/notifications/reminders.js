import { z } from 'zod';

import { DAY_MINUTES } from '../time/index.js';

export const REMINDER_TYPE = 'shiftReminder';

const MIN_LEAD_MINUTES = 15;

export const updateReminderLeadSchema = z.object({
  reminderLeadMinutes: z.int().min(MIN_LEAD_MINUTES).max(DAY_MINUTES),
});

/** Returns the id that the server and the phone both give a reminder. It changes with the start. */
export function getReminderId(shift) {
  return `reminder_${shift.id}_${shift.start}`;
}
