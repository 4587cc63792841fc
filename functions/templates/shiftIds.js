import { getCrewKey } from '@rotaline/domain';
import { keyBy, partition } from 'es-toolkit';

import { createDigest } from './digest.js';

/** Returns the id of `crew`'s shift on `startDate`, which is equal in every run of the template. */
export function getCrewShiftId({ templateId, departmentId }, crew, startDate) {
  return createDigest([templateId, departmentId, getCrewKey(crew), startDate]);
}

/**
 * Sets `isStored` on each draft. One whose shift a closure cancelled takes a derived id, so that the
 * cancelled shift stays in the history and the day can be rostered again.
 */
export async function resolveShiftIds(store, drafts) {
  if (drafts.length === 0) return [];
  const shiftIds = drafts.map(({ shift }) => shift.id);
  const storedShiftsById = keyBy(await store.getDocuments('shifts', shiftIds), ({ id }) => id);
  const [cancelledDrafts, otherDrafts] = partition(
    drafts,
    ({ shift }) => storedShiftsById[shift.id]?.isCancelledByClosure,
  );
  const replacementDrafts = cancelledDrafts.map((draft) => ({
    ...draft,
    shift: { ...draft.shift, id: createDigest([draft.shift.id]) },
  }));
  return [
    ...otherDrafts.map((draft) => ({ ...draft, isStored: draft.shift.id in storedShiftsById })),
    ...(await resolveShiftIds(store, replacementDrafts)),
  ];
}
