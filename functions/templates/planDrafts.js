import { checkDrafts, createSchedule, findClosure, getShiftDateRange } from '@rotaline/domain';
import { partition } from 'es-toolkit';

import { loadSchedules } from '../roster/index.js';
import { createMemberLoader } from './memberLoader.js';
import { resolveShiftIds } from './shiftIds.js';

/**
 * @typedef {object} DraftSet What a template run or a week copy proposes.
 * @property {{ shift: object, memberIds: string[], row: object, isDuplicate?: boolean }[]} drafts
 *   Shift ids are deterministic. `row` is the draft's row in the preview chart.
 * @property {string} fromDate
 * @property {string} toDate
 * @property {object} constraints
 */

// What the rules and the overlap marks read. `memberNames` is most of a large shift's size.
const CHECKED_SHIFT_FIELD_NAMES = [
  'name',
  'departmentId',
  'status',
  'startDate',
  'startTime',
  'endTime',
  'start',
  'end',
  'breakMinutes',
  'memberIds',
  'overlappingMemberIds',
];

const EMPTY_PLAN = {
  checkedDrafts: [],
  existingDrafts: [],
  closedDrafts: [],
  schedules: new Map(),
};

// `loadSchedules` reads by id only, so the member documents load concurrently with it.
async function loadCurrentSchedules(context, { memberIds, loadMembers }, selection) {
  const [members, schedules] = await Promise.all([
    loadMembers(context),
    loadSchedules(context, { members: memberIds.map((id) => ({ id })), ...selection }),
  ]);
  return new Map(members.map((member) => [member.id, { ...schedules.get(member.id), member }]));
}

// Recognises a shift that exists under another id, as it does after its team was created again.
function isEveryMemberRostered({ shift, memberIds }, schedules) {
  const isSameShift = ({ departmentId, start, end }) =>
    departmentId === shift.departmentId && start === shift.start && end === shift.end;
  return (
    memberIds.length > 0 &&
    memberIds.every((memberId) => schedules.get(memberId).assignedShifts.some(isSameShift))
  );
}

/**
 * Partitions drafts into those on a closure day, those that exist, and the rest, which it checks.
 * @param {import('../core/runCallable.js').Context} context
 * @param {Pick<DraftSet, 'drafts' | 'constraints'>} draftSet
 * @param {{ reason: string, groupKeys: string[] }[]} overrides
 * @param {object} [options]
 * @param {boolean} [options.includesAvailability] Availability only warns, so a commit omits it.
 * @param {object} [options.memberLoader] A `createMemberLoader` result that several plans share.
 */
export async function planDrafts(
  context,
  { drafts, constraints },
  overrides,
  { includesAvailability = false, memberLoader = createMemberLoader(drafts) } = {},
) {
  if (drafts.length === 0) return EMPTY_PLAN;
  const { store } = context;
  const { fromDate, toDate } = getShiftDateRange(drafts.map(({ shift }) => shift));
  const [schedules, resolvedDrafts, closures] = await Promise.all([
    loadCurrentSchedules(context, memberLoader, {
      fromDate,
      toDate,
      constraints,
      includesAvailability,
      shiftFieldNames: CHECKED_SHIFT_FIELD_NAMES,
    }),
    resolveShiftIds(store, drafts),
    store.listDocuments(store.getCollection('departmentClosures').where('toDate', '>=', fromDate)),
  ]);

  const currentDrafts = resolvedDrafts.map((draft) => ({
    ...draft,
    memberIds: draft.memberIds.filter((memberId) => schedules.has(memberId)),
    closure: findClosure(closures, draft.shift.departmentId, draft.shift.startDate),
  }));
  const [closedDrafts, openDrafts] = partition(currentDrafts, ({ closure }) => Boolean(closure));
  const [existingDrafts, newDrafts] = partition(
    openDrafts,
    (draft) => draft.isDuplicate || draft.isStored || isEveryMemberRostered(draft, schedules),
  );
  const schedulesByMemberId = new Map(
    [...schedules].map(([memberId, schedule]) => [memberId, createSchedule(schedule)]),
  );
  const checkedDrafts = checkDrafts({ drafts: newDrafts, schedulesByMemberId, overrides });
  return { checkedDrafts, existingDrafts, closedDrafts, schedules };
}
