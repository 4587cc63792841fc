import { uniq } from 'es-toolkit';

/**
 * Adds an audit entry by the caller to the context's transaction.
 * @param {import('./runCallable.js').Context} context
 * @param {Partial<import('@rotaline/domain/entities.js').AuditEntry>} entry At least `entity`,
 *   `entityId`, `action` and `eventName`.
 */
export function recordAuditEntry({ store, orgId, caller, now }, entry) {
  store.addDocument('auditEntries', {
    messageParams: {},
    before: null,
    after: null,
    departmentId: null,
    shiftId: null,
    shiftIds: entry.shiftId ? [entry.shiftId] : [],
    overrideReason: null,
    overriddenViolations: [],
    ...entry,
    orgId,
    actorId: caller.id,
    actorName: caller.name,
    memberIds: uniq([caller.id, ...(entry.memberIds ?? [])]),
    at: now,
  });
}
