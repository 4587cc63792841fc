import { DomainError, getInstant, getLocalDateTime } from '@rotaline/domain';
import { isEqual, pick } from 'es-toolkit';

import { recordAuditEntry, runTransaction } from '../core/index.js';

// Shifts store instants that were computed in the current time zone.
async function assertNoShifts(store) {
  const [shift] = await store.listDocuments(store.getCollection('shifts').limit(1));
  if (shift) {
    throw new DomainError(
      'timeZoneLocked',
      `timeZone cannot change while shiftId ${shift.id} exists`,
    );
  }
}

// Leave can be booked before the first shift exists, and must keep its local dates and times.
async function convertRequestInstants(store, previousTimeZone, timeZone) {
  const convertInstant = (instant) =>
    getInstant({ ...getLocalDateTime(instant, previousTimeZone), timeZone });
  for (const { id, from, to } of await store.listDocuments(store.getCollection('requests'))) {
    store.updateDocument('requests', id, { from: convertInstant(from), to: convertInstant(to) });
  }
}

/**
 * Saves the organisation's name and time zone. The time zone can change only while there are no shifts.
 * @param {import('../core/runCallable.js').Context} callContext
 * @param {{ organisationName: string, timeZone: string }} settings
 */
export function updateOrganisation(callContext, settings) {
  return runTransaction(callContext, async (context) => {
    const { store, orgId } = context;
    const { name, timeZone } = await store.getOrganisation();
    const before = { organisationName: name, timeZone };
    if (isEqual(before, settings)) return;
    if (settings.timeZone !== timeZone) {
      await assertNoShifts(store);
      await convertRequestInstants(store, timeZone, settings.timeZone);
    }

    store.updateReference(store.getOrganisationReference(), {
      name: settings.organisationName,
      timeZone: settings.timeZone,
    });
    recordAuditEntry(context, {
      entity: 'organisation',
      entityId: orgId,
      action: 'update',
      eventName: 'organisationUpdated',
      messageParams: { organisationName: settings.organisationName },
      before,
      after: settings,
    });
  });
}

/**
 * Saves the working-time limits. Existing assignments are not checked again.
 * @param {import('../core/runCallable.js').Context} callContext
 * @param {Omit<import('@rotaline/domain/entities.js').Constraints, 'orgId'>} limits
 */
export function updateConstraints(callContext, limits) {
  return runTransaction(callContext, async (context) => {
    const { store } = context;
    const constraints = await store.getConstraints();
    const before = pick(constraints, Object.keys(limits));
    const changedCount = Object.keys(limits).filter((name) => limits[name] !== before[name]).length;
    if (changedCount === 0) return;

    store.updateDocument('constraints', constraints.id, limits);
    recordAuditEntry(context, {
      entity: 'constraints',
      entityId: constraints.id,
      action: 'update',
      eventName: 'constraintsUpdated',
      messageParams: { count: changedCount },
      before,
      after: limits,
    });
  });
}
