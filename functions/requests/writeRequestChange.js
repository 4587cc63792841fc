import { getRequestMessageParams } from '@rotaline/domain';
import { compact, pick } from 'es-toolkit';

import { recordAuditEntry } from '../core/index.js';

/**
 * Records a change to `request`, once per department. Neither its reason nor its note is copied.
 * @param {import('../core/runCallable.js').Context} context In a transaction.
 * @param {{ before: ?object, after: object }} change The request; `before` is null on creation.
 * @param {{ action: string, eventName: string }} event
 */
function recordRequestChange(context, { before, after }, event) {
  const fieldNames = before && before.toDate !== after.toDate ? ['toDate'] : ['status'];
  const departmentIds = after.departmentIds.length > 0 ? after.departmentIds : [null];
  for (const departmentId of departmentIds) {
    recordAuditEntry(context, {
      ...event,
      entity: 'request',
      entityId: after.id,
      messageParams: {
        ...getRequestMessageParams(after),
        ...pick(after, ['memberId', 'coverMemberId']),
      },
      before: before && pick(before, fieldNames),
      after: pick(after, fieldNames),
      departmentId,
      shiftId: after.shiftId,
      shiftIds: compact([after.shiftId, after.swapShiftId, ...after.displacedShiftIds]),
      memberIds: compact([after.memberId, after.coverMemberId]),
    });
  }
}

/** Stores `change.after` together with its audit entries. */
export function writeRequestChange(context, change, event) {
  context.store.setDocument('requests', change.after);
  recordRequestChange(context, change, event);
}

/** Returns `request` with `status` and `decisionNote`, as set by the caller now. */
export function applyRequestStatus({ caller, now }, request, status, decisionNote = '') {
  return {
    ...request,
    status,
    decidedBy: caller.id,
    decidedByName: caller.name,
    decidedAt: now,
    decisionNote,
  };
}
