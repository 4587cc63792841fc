import { getLocalDate } from '@rotaline/domain';
import { keyBy } from 'es-toolkit';

import { recordAuditEntry, runTransaction } from '../core/index.js';
import { getAssignmentId, getRemindAt, listMemberShifts } from '../roster/index.js';
import { listDeviceTokens } from './deviceTokens.js';

async function rescheduleReminders(context, member) {
  const { store, now } = context;
  const { timeZone } = await store.getOrganisation();
  const shifts = await listMemberShifts(context, {
    memberIds: [member.id],
    fromDate: getLocalDate(now, timeZone),
  });
  const shiftsByAssignmentId = keyBy(shifts, (shift) => getAssignmentId(shift.id, member.id));
  const assignments = await store.getDocuments('assignments', Object.keys(shiftsByAssignmentId));
  for (const { id } of assignments.filter(({ remindAt }) => remindAt !== null)) {
    store.updateDocument('assignments', id, {
      remindAt: getRemindAt(shiftsByAssignmentId[id], member, now),
    });
  }
}

async function updateDeviceTokens({ store }, { id: memberId, reminderLeadMinutes }) {
  for (const { id } of await listDeviceTokens(store, memberId)) {
    store.updateDocument('deviceTokens', id, { reminderLeadMinutes });
  }
}

/**
 * Sets the caller's reminder lead time, and moves each reminder that has not been sent.
 * @param {import('../core/runCallable.js').Context} callContext
 * @param {{ reminderLeadMinutes: number }} input
 */
export function updateReminderLead(callContext, { reminderLeadMinutes }) {
  return runTransaction(callContext, async (context) => {
    const before = await context.store.getDocument('members', context.caller.id);
    if (before.reminderLeadMinutes === reminderLeadMinutes) return;

    const member = { ...before, reminderLeadMinutes };
    await Promise.all([rescheduleReminders(context, member), updateDeviceTokens(context, member)]);
    context.store.updateDocument('members', member.id, { reminderLeadMinutes });
    recordAuditEntry(context, {
      entity: 'member',
      entityId: member.id,
      action: 'update',
      eventName: 'reminderLeadUpdated',
      messageParams: { memberId: member.id, memberName: member.name },
      before: { reminderLeadMinutes: before.reminderLeadMinutes },
      after: { reminderLeadMinutes },
    });
  });
}
