// Only a member's latest run can be undone, so each run overwrites the documents of the last one.

import { getEarlierDate, getLaterDate, getShiftDateRange } from '@rotaline/domain';
import { range, sumBy } from 'es-toolkit';

/**
 * @typedef {object} AutoFillRun Stored as `autoFillRuns/{memberId}`.
 * @property {string} id The member who applied it.
 * @property {string} runId
 * @property {number} assignmentCount
 * @property {number} chunkCount The number of its `autoFillChunks`, which list the assignments.
 * @property {string} fromDate
 * @property {string} toDate
 * @property {number} createdAt
 */

function getChunkId(caller, chunkIndex) {
  return `${caller.id}_${chunkIndex}`;
}

/** Returns the caller's latest run if its id is `runId`, otherwise null. */
export async function findRun({ store, caller }, runId) {
  const run = await store.findDocument('autoFillRuns', caller.id);
  return run?.runId === runId ? run : null;
}

/**
 * Records `additions` as the next chunk of the run.
 * @param {import('../core/runCallable.js').Context} context In the transaction that writes them.
 * @param {string} runId
 * @param {{ shift: object, members: object[] }[]} additions Not empty.
 */
export async function recordRunChunk(context, runId, additions) {
  const { store, caller, now } = context;
  const { fromDate, toDate } = getShiftDateRange(additions.map(({ shift }) => shift));
  const emptyRun = { assignmentCount: 0, chunkCount: 0, fromDate, toDate };
  const run = (await findRun(context, runId)) ?? emptyRun;
  store.setDocument('autoFillChunks', {
    id: getChunkId(caller, run.chunkCount),
    additions: additions.map(({ shift, members }) => ({
      shiftId: shift.id,
      memberIds: members.map(({ id }) => id),
      wasOpen: shift.isOpen,
    })),
  });
  store.setDocument('autoFillRuns', {
    id: caller.id,
    runId,
    assignmentCount: run.assignmentCount + sumBy(additions, ({ members }) => members.length),
    chunkCount: run.chunkCount + 1,
    fromDate: getEarlierDate(run.fromDate, fromDate),
    toDate: getLaterDate(run.toDate, toDate),
    createdAt: now,
  });
}

/** @returns {Promise<{ shiftId: string, memberIds: string[], wasOpen: boolean }[]>} */
export async function listRunAdditions({ store, caller }, run) {
  const chunkIds = range(run.chunkCount).map((chunkIndex) => getChunkId(caller, chunkIndex));
  const chunks = await store.getDocuments('autoFillChunks', chunkIds);
  return chunks.flatMap((chunk) => chunk.additions);
}
