import { getShiftMessageParams, REMINDER_TYPE } from '@rotaline/domain';
import { chunk, groupBy, keyBy, sum } from 'es-toolkit';
import pMap from 'p-map';

import { createNotification, runTransaction, toTimestamp } from '../core/index.js';

// Reminders beyond this count stay due, and the next run sends them.
const MAX_REMINDERS_PER_RUN = 20_000;
const ASSIGNMENTS_PER_TRANSACTION = 250;
const TRANSACTION_CONCURRENCY = 4;

// Reading the assignments again in the transaction lets only one of two overlapping runs send each.
async function createReminders(context, assignmentIds) {
  const { store, now } = context;
  const assignments = await store.getDocuments('assignments', assignmentIds);
  const dueAssignments = assignments.filter(({ remindAt }) => remindAt !== null && remindAt <= now);
  const shiftIds = dueAssignments.map(({ shiftId }) => shiftId);
  const shiftsById = keyBy(await store.getDocuments('shifts', shiftIds), ({ id }) => id);

  let reminderCount = 0;
  for (const { id, shiftId, memberId } of dueAssignments) {
    const shift = shiftsById[shiftId];
    const isUpcoming = shift?.status === 'published' && shift.start > now;
    store.updateDocument('assignments', id, {
      remindAt: null,
      reminderSentAt: isUpcoming ? now : null,
    });
    if (!isUpcoming) continue;
    const messageParams = { ...getShiftMessageParams(shift), start: shift.start };
    createNotification(context, { memberId, type: REMINDER_TYPE, shiftId, messageParams });
    reminderCount += 1;
  }
  return reminderCount;
}

/**
 * Creates one notification for each assignment, in any organisation, whose `remindAt` has passed.
 * @param {import('../core/runCallable.js').Dependencies} dependencies
 * @returns {Promise<number>} The number of reminders.
 */
export async function sendDueReminders(dependencies) {
  const now = dependencies.clock.now();
  const { docs } = await dependencies.firestore
    .collectionGroup('assignments')
    .where('remindAt', '<=', toTimestamp(now))
    .select()
    .limit(MAX_REMINDERS_PER_RUN)
    .get();

  const documentsByOrgId = groupBy(docs, (document) => document.ref.parent.parent.id);
  const batches = Object.entries(documentsByOrgId).flatMap(([orgId, documents]) =>
    chunk(
      documents.map(({ id }) => id),
      ASSIGNMENTS_PER_TRANSACTION,
    ).map((assignmentIds) => ({ orgId, assignmentIds })),
  );
  const reminderCounts = await pMap(
    batches,
    ({ orgId, assignmentIds }) =>
      runTransaction({ ...dependencies, orgId, now }, (context) =>
        createReminders(context, assignmentIds),
      ),
    { concurrency: TRANSACTION_CONCURRENCY, stopOnError: false },
  );
  return sum(reminderCounts);
}
