import { addDays, buildShiftNotifications, DAY_MS, MINUTE_MS } from '@rotaline/domain';

import { createNotification, runTransaction } from '../../functions/core/index.js';
import { sendDueReminders } from '../../functions/notifications/sendDueReminders.js';

/** Tells the worker of the latest published week, as its publication would have. */
function addPublicationSummary({ context, shifts, worker, weekStartDate, now }) {
  const changes = shifts
    .filter(
      (shift) => shift.status === 'published' && shift.startDate >= addDays(weekStartDate, 14),
    )
    .map((shift) => ({ before: { ...shift, status: 'draft' }, after: shift }));
  const summary = buildShiftNotifications(changes, now).find(
    ({ memberId }) => memberId === worker.id,
  );
  return runTransaction(
    { ...context, now: now - 3 * DAY_MS - 858 * MINUTE_MS },
    (transactionContext) => createNotification(transactionContext, summary),
  );
}

async function addShiftNote({ store, callAs, getShiftId, supervisor, weekStartDate, now }) {
  const shiftId = getShiftId('assembly', addDays(weekStartDate, 7), 'Night');
  const shift = await store.getDocument('shifts', shiftId);
  const notes = 'Line 2 changes over to the new gearbox. Briefing at the cell board first.';
  await callAs(
    supervisor,
    'saveShift',
    { ...shift, shiftId, expectedUpdatedAt: shift.updatedAt, notes },
    { now: now - 792 * MINUTE_MS },
  );
}

export async function addDemoData(demo) {
  await Promise.all([addPublicationSummary(demo), addShiftNote(demo)]);
  await sendDueReminders(demo.dependencies);
}
