import { findViolations, isLeaveRequest, MINUTE_MS } from '@rotaline/domain';
import { differenceBy, isEqual, keyBy, omit, sortBy, union, xor } from 'es-toolkit';

// By collection name, the fields that a change to another document derives.
const DERIVED_FIELD_NAMES = {
  shifts: ['overlappingMemberIds'],
  requests: ['displacedShiftIds'],
};

function listMemberShifts({ shifts }, memberId) {
  return shifts.filter(
    ({ status, memberIds }) => status !== 'cancelled' && memberIds.includes(memberId),
  );
}

function findAssignment({ assignments }, shift, member) {
  return assignments.find(({ id }) => id === `${shift.id}_${member.id}`);
}

function expectAssignmentsToMatchShifts({ shifts, assignments, members }) {
  const membersById = keyBy(members, ({ id }) => id);
  const expectedAssignments = shifts.flatMap(({ id, departmentId, memberIds, status, start }) =>
    memberIds.map((memberId) => {
      const leadMs = membersById[memberId].reminderLeadMinutes * MINUTE_MS;
      const remindAt = status === 'published' ? start - leadMs : null;
      return { id: `${id}_${memberId}`, shiftId: id, memberId, departmentId, remindAt };
    }),
  );
  expect(sortBy(assignments, ['id'])).toMatchObject(sortBy(expectedAssignments, ['id']));
}

function expectDerivedFields(state, shift) {
  const hasOverlap = (memberId) =>
    shift.status !== 'cancelled' &&
    listMemberShifts(state, memberId).some(
      ({ id, start, end }) => id !== shift.id && start < shift.end && shift.start < end,
    );
  const overrides = state.assignments.filter(
    ({ shiftId, overrideReason }) => shiftId === shift.id && overrideReason,
  );
  const members = state.members.filter(({ id }) => shift.memberIds.includes(id));

  expect({ ...shift, overlappingMemberIds: [...shift.overlappingMemberIds].sort() }).toEqual({
    ...shift,
    overlappingMemberIds: shift.memberIds.filter(hasOverlap).sort(),
    overrideCount: overrides.length,
    memberNames: Object.fromEntries(members.map(({ id, name }) => [id, name])),
    isOpen: shift.isOpen && shift.memberIds.length < shift.requiredCount,
  });
}

// A violation that involves several shifts is overridden on the one that was assigned last. So for
// each rule, the member's shifts without an override of that rule must together obey it.
function expectViolationsOverridden(state, member) {
  const leavePeriods = state.requests.filter(
    (request) =>
      request.memberId === member.id && request.status === 'approved' && isLeaveRequest(request),
  );
  const schedule = { member, leavePeriods, constraints: state.constraints };
  const listViolations = (assignedShifts) =>
    assignedShifts.flatMap((shift) => findViolations({ ...schedule, shift, assignedShifts }));
  const shifts = listMemberShifts(state, member.id);

  for (const ruleName of new Set(listViolations(shifts).map((violation) => violation.ruleName))) {
    const shiftsWithoutOverride = shifts.filter(
      (shift) => !findAssignment(state, shift, member).overriddenRuleNames.includes(ruleName),
    );
    expect(listViolations(shiftsWithoutOverride)).not.toContainEqual(
      expect.objectContaining({ ruleName }),
    );
  }
}

function expectRequestToMatchShift({ shifts }, { id, type, shiftId, memberId }) {
  const { status, memberIds } = shifts.find((shift) => shift.id === shiftId);
  expect({ id, status, isAssigned: memberIds.includes(memberId) }).toEqual({
    id,
    status: 'published',
    isAssigned: type === 'cover',
  });
}

/** Asserts the invariants of a state whose shifts are all in the future. */
export function expectConsistentRoster(state) {
  expectAssignmentsToMatchShifts(state);
  for (const shift of state.shifts) expectDerivedFields(state, shift);
  for (const member of state.members) {
    if (member.status === 'removed') expect(listMemberShifts(state, member.id)).toEqual([]);
    else expectViolationsOverridden(state, member);
  }
  for (const request of state.requests) {
    if (request.status === 'pending' && request.shiftId) expectRequestToMatchShift(state, request);
  }
}

function listChanges(previousState, state, collectionName) {
  const [previousEntities, entities] = [previousState, state].map((collections) =>
    keyBy(
      collections[collectionName].map((entity) =>
        omit(entity, DERIVED_FIELD_NAMES[collectionName] ?? []),
      ),
      ({ id }) => id,
    ),
  );
  return union(Object.keys(previousEntities), Object.keys(entities))
    .map((id) => ({ id, before: previousEntities[id], after: entities[id] }))
    .filter(({ before, after }) => !isEqual(before, after));
}

function listExpectedEntries(previousState, state) {
  const diffCollection = (collectionName) => listChanges(previousState, state, collectionName);
  const shiftEntries = diffCollection('shifts').flatMap(({ id, before, after }) => {
    const shiftIds = expect.arrayContaining([id]);
    const memberEntries = xor(before?.memberIds ?? [], after?.memberIds ?? []).map((memberId) => ({
      shiftIds,
      memberIds: expect.arrayContaining([memberId]),
    }));
    return [{ shiftIds, departmentId: (after ?? before).departmentId }, ...memberEntries];
  });
  const overrideEntries = diffCollection('assignments')
    .filter(
      ({ before, after }) =>
        after?.overrideReason && after.overrideReason !== before?.overrideReason,
    )
    .map(({ after: { shiftId, overrideReason } }) => ({
      shiftIds: expect.arrayContaining([shiftId]),
      overrideReason,
    }));
  const otherEntries = ['requests', 'members', 'templateRuns', 'departmentClosures']
    .flatMap(diffCollection)
    .map(({ id }) => ({ entityId: id }));
  return [...shiftEntries, ...overrideEntries, ...otherEntries];
}

/** Asserts that the audit entries added between two states record every difference between them. */
export function expectChangesAudited(previousState, state) {
  const newEntries = differenceBy(state.auditEntries, previousState.auditEntries, ({ id }) => id);
  for (const expectedEntry of listExpectedEntries(previousState, state)) {
    expect(newEntries).toContainEqual(expect.objectContaining(expectedEntry));
  }
}
