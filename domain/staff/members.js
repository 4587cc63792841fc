export const DEFAULT_CONTRACT_HOURS_WEEK = 40;
const DEFAULT_REMINDER_LEAD_MINUTES = 60;

/**
 * Returns a member with defaults for the omitted fields: a worker who has no invitation yet.
 * @param {Partial<import('../entities.js').Member>} fields At least `id`, `orgId` and `name`.
 * @returns {import('../entities.js').Member}
 */
export function createMember(fields) {
  return {
    userId: null,
    email: null,
    phone: null,
    jobTitle: '',
    employeeNumber: null,
    appRole: 'worker',
    departmentIds: [],
    skillTags: [],
    contractHoursWeek: DEFAULT_CONTRACT_HOURS_WEEK,
    status: 'invited',
    invitedAt: null,
    reminderLeadMinutes: DEFAULT_REMINDER_LEAD_MINUTES,
    ...fields,
  };
}
