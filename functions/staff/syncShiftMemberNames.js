import { chunk, isEqual, mapValues } from 'es-toolkit';

import { runTransaction } from '../core/index.js';
import { listMemberShifts, writeShiftChanges } from '../roster/index.js';

const EARLIEST_DATE = '2000-01-01';
const CHUNK_SHIFT_COUNT = 100;

function buildRenames(shifts, namesById) {
  return shifts
    .map((before) => {
      const memberNames = mapValues(before.memberNames, (name, id) => namesById.get(id) ?? name);
      return { before, after: { ...before, memberNames } };
    })
    .filter(({ before, after }) => !isEqual(before.memberNames, after.memberNames));
}

/**
 * Copies the members' names to `memberNames` on all their shifts, past ones included. A repeated
 * call finishes an interrupted one.
 * @param {import('../core/runCallable.js').Context} callContext Not in a transaction.
 * @param {{ id: string, name: string }[]} members
 */
export async function syncShiftMemberNames(callContext, members) {
  const namesById = new Map(members.map(({ id, name }) => [id, name]));
  const shifts = await listMemberShifts(callContext, {
    memberIds: [...namesById.keys()],
    fromDate: EARLIEST_DATE,
  });
  const staleShiftIds = buildRenames(shifts, namesById).map(({ before }) => before.id);

  for (const shiftIds of chunk(staleShiftIds, CHUNK_SHIFT_COUNT)) {
    await runTransaction(callContext, async (context) => {
      const currentShifts = await context.store.getDocuments('shifts', shiftIds);
      await writeShiftChanges(context, buildRenames(currentShifts, namesById));
    });
  }
}
