import { assertCanEditDepartments } from '@rotaline/domain';
import { pick } from 'es-toolkit';

import { getEditableDepartment, recordAuditEntry, runTransaction } from '../core/index.js';
import { closeDepartments } from './futureShifts.js';

async function recordClosureChange(context, closure, { action, eventName }) {
  const values = pick(closure, ['name', 'fromDate', 'toDate']);
  for (const department of await context.store.getDocuments('departments', closure.departmentIds)) {
    recordAuditEntry(context, {
      entity: 'closure',
      entityId: closure.id,
      action,
      eventName,
      messageParams: { ...values, departmentName: department.name },
      before: action === 'delete' ? values : null,
      after: action === 'create' ? values : null,
      departmentId: department.id,
    });
  }
}

async function writeClosure(context, closure) {
  if (await context.store.findDocument('departmentClosures', closure.id)) return;
  context.store.setDocument('departmentClosures', closure);
  await recordClosureChange(context, closure, { action: 'create', eventName: 'closureCreated' });
}

/**
 * Creates a closure and discards the shifts that start on its dates and have not started.
 * @param {import('../core/runCallable.js').Context} callContext
 * @param {{ closureId: string, name: string, departmentIds: string[], fromDate: string, toDate: string }} input
 * @returns {Promise<{ discardedShiftCount: number }>}
 */
export async function createClosure(callContext, { closureId, ...fields }) {
  const storedClosure = await callContext.store.findDocument('departmentClosures', closureId);
  const closure = storedClosure ?? { id: closureId, ...fields };
  await Promise.all(closure.departmentIds.map((id) => getEditableDepartment(callContext, id)));
  return closeDepartments(callContext, {
    selection: closure,
    auditEntry: { eventName: 'closureShiftsCancelled', messageParams: { name: closure.name } },
    markClosed: (context) => writeClosure(context, closure),
  });
}

/**
 * Deletes a closure. The shifts that it discarded are not restored.
 * @param {import('../core/runCallable.js').Context} callContext
 * @param {{ closureId: string }} input
 */
export function deleteClosure(callContext, { closureId }) {
  return runTransaction(callContext, async (context) => {
    const { store, caller } = context;
    const closure = await store.findDocument('departmentClosures', closureId);
    if (!closure) return;
    assertCanEditDepartments(caller, closure.departmentIds);
    store.deleteDocument('departmentClosures', closureId);
    await recordClosureChange(context, closure, {
      action: 'delete',
      eventName: 'closureDeleted',
    });
  });
}
