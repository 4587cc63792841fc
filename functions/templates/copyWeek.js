import {
  addDays,
  assertShiftLength,
  createShift,
  createShiftInterval,
  getWeekRange,
  getWeekday,
} from '@rotaline/domain';
import { keyBy, pick, range } from 'es-toolkit';

import { getEditableDepartment } from '../core/index.js';
import { listDepartmentShifts } from '../roster/index.js';
import { commitDrafts } from './commitDrafts.js';
import { createDigest } from './digest.js';
import { previewDrafts } from './previewDrafts.js';

const COPIED_FIELD_NAMES = [
  'departmentId',
  'name',
  'breakMinutes',
  'requiredCount',
  'requiredSkills',
  'notes',
];

async function listCurrentShifts(context, selection) {
  const shifts = await listDepartmentShifts(context, selection);
  return shifts.filter(({ status }) => status !== 'cancelled');
}

function createCopyDraft(source, { weekStartDate, timeZone, departmentName, includesPeople }) {
  const { name, startTime, endTime } = source;
  const startDate = addDays(weekStartDate, getWeekday(source.startDate));
  const shift = createShift({
    id: createDigest([source.id, startDate]),
    ...pick(source, COPIED_FIELD_NAMES),
    ...createShiftInterval({ startDate, startTime, endTime, timeZone }),
  });
  const key = [departmentName, source.departmentId, startTime, endTime, name].join('|');
  const memberIds = includesPeople ? source.memberIds : [];
  return { shift, memberIds, row: { key, name, departmentName } };
}

// A duplicate has the department, name and times of a shift that this copy did not create.
function markDuplicates(drafts, targetShifts) {
  const getKey = ({ departmentId, start, end, name }) => [departmentId, start, end, name].join('|');
  const copyIds = new Set(drafts.map(({ shift }) => shift.id));
  const targetKeys = new Set(targetShifts.filter(({ id }) => !copyIds.has(id)).map(getKey));
  return drafts.map((draft) => ({ ...draft, isDuplicate: targetKeys.has(getKey(draft.shift)) }));
}

async function loadWeekCopy(context, input) {
  const { weekStartDate, targetWeekStartDate: fromDate, weekCount, departmentIds } = input;
  const toDate = addDays(fromDate, 7 * weekCount - 1);
  const departments = await Promise.all(
    departmentIds.map((departmentId) => getEditableDepartment(context, departmentId)),
  );
  const [{ timeZone }, constraints, sourceShifts, targetShifts] = await Promise.all([
    context.store.getOrganisation(),
    context.store.getConstraints(),
    listCurrentShifts(context, { departmentIds, ...getWeekRange(weekStartDate) }),
    listCurrentShifts(context, { departmentIds, fromDate, toDate }),
  ]);
  for (const shift of sourceShifts) assertShiftLength(shift, constraints);

  const departmentsById = keyBy(departments, ({ id }) => id);
  const drafts = range(weekCount).flatMap((weekIndex) =>
    sourceShifts.map((source) =>
      createCopyDraft(source, {
        weekStartDate: addDays(fromDate, 7 * weekIndex),
        timeZone,
        departmentName: departmentsById[source.departmentId].name,
        includesPeople: input.includesPeople,
      }),
    ),
  );
  return { drafts: markDuplicates(drafts, targetShifts), fromDate, toDate, constraints };
}

/** Returns the shifts and conflicts that `copyWeek` would produce from the same input. */
export async function previewWeekCopy(context, input) {
  return previewDrafts(context, await loadWeekCopy(context, input), input.overrides);
}

/**
 * Copies a week's shifts, at the same wall-clock times, into `weekCount` weeks as drafts.
 * @returns {Promise<{ committedShiftCount: number }>}
 */
export async function copyWeek(context, input) {
  const committedShiftCount = await commitDrafts(context, {
    draftSet: await loadWeekCopy(context, input),
    decisions: input,
    auditEntry: {
      eventName: 'weekCopied',
      after: pick(input, ['weekStartDate', 'targetWeekStartDate', 'weekCount', 'includesPeople']),
    },
  });
  return { committedShiftCount };
}
