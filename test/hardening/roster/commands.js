// A command takes the stored state and random parameters, and makes the calls that the app would.
// It makes none when the state has nothing for it to act on.

import { addDays, DomainError, getViolationKey } from '@rotaline/domain';

import { callAs } from '../../support/server.js';
import { DEPARTMENT_IDS, TEMPLATE_ID } from './rosterState.js';

const WHOLE_ROSTER = {
  departmentIds: DEPARTMENT_IDS,
  fromDate: '2027-03-08',
  toDate: '2027-03-28',
};

function selectItem(items, index) {
  return items[index % items.length];
}

function listActiveShifts({ shifts }) {
  return shifts.filter(({ status }) => status !== 'cancelled');
}

function listPositions(shifts) {
  return shifts.flatMap(({ id, memberIds }) =>
    memberIds.map((memberId) => ({ shiftId: id, memberId })),
  );
}

function listByStatus(entities, status) {
  return entities.filter((entity) => entity.status === status);
}

function callAsMember({ members }, memberId, name, input) {
  const member = members.find(({ id }) => id === memberId);
  return callAs(member, name, input);
}

function callAsManager({ members }, name, input) {
  const manager = members.find(({ appRole }) => appRole === 'manager');
  return callAs(manager, name, input);
}

async function callWithOverride(state, name, input, { id, shouldOverride }) {
  try {
    await callAsManager(state, name, input);
  } catch (error) {
    const isOverridable = error instanceof DomainError && error.code === 'rulesViolated';
    if (!isOverridable || !shouldOverride) throw error;
    const override = { reason: id, violationKeys: error.details.violations.map(getViolationKey) };
    await callAsManager(state, name, { ...input, override });
  }
}

async function previewAndCommit(state, [previewName, commitName], input, { id, shouldOverride }) {
  const { conflictGroups } = await callAsManager(state, previewName, input);
  const groupKeys = conflictGroups.map(({ key }) => key);
  const overrides = shouldOverride && groupKeys.length > 0 ? [{ reason: id, groupKeys }] : [];
  const { conflictDigests } = await callAsManager(state, previewName, { ...input, overrides });
  const decisions = { overrides, conflictDigests, acceptsEmptiedShifts: true };
  await callAsManager(state, commitName, { ...input, ...decisions });
}

export const COMMANDS = {
  async createShift(state, { id, date, departmentId, shiftFields }) {
    const input = { shiftId: id, startDate: date, departmentId, ...shiftFields };
    await callAsManager(state, 'saveShift', input);
  },

  async editShift(state, parameters) {
    const { index, date, departmentId, shiftFields } = parameters;
    const shift = selectItem(listActiveShifts(state), index);
    if (!shift) return;
    const fields = { ...shiftFields, startDate: date, departmentId, status: shift.status };
    const input = { ...fields, shiftId: shift.id, expectedUpdatedAt: shift.updatedAt };
    await callWithOverride(state, 'saveShift', input, parameters);
  },

  async deleteShift(state, { index }) {
    const shift = selectItem(listActiveShifts(state), index);
    if (!shift) return;
    const input = { shiftId: shift.id, expectedUpdatedAt: shift.updatedAt };
    await callAsManager(state, 'deleteShift', input);
  },

  async assignMember(state, parameters) {
    const shift = selectItem(listActiveShifts(state), parameters.index);
    if (!shift) return;
    const input = { shiftId: shift.id, memberId: parameters.memberIds[0] };
    await callWithOverride(state, 'assign', input, parameters);
  },

  async moveMember(state, parameters) {
    const shifts = listActiveShifts(state);
    const source = selectItem(listPositions(shifts), parameters.index);
    if (!source) return;
    const shiftId = selectItem(shifts, parameters.otherIndex).id;
    const input = { shiftId, memberId: source.memberId, fromShiftId: source.shiftId };
    await callWithOverride(state, 'assign', input, parameters);
  },

  async unassignMember(state, { index }) {
    const position = selectItem(listPositions(listActiveShifts(state)), index);
    if (position) await callAsManager(state, 'unassign', position);
  },

  async publishShifts(state) {
    await callAsManager(state, 'publishShifts', WHOLE_ROSTER);
  },

  async requestHoliday(state, { id, date, memberIds }) {
    const input = { requestId: id, type: 'holiday', fromDate: date, toDate: addDays(date, 1) };
    await callAsMember(state, memberIds[0], 'submitRequest', input);
  },

  async requestCover(state, { id, index, otherIndex }) {
    const positions = listPositions(listByStatus(state.shifts, 'published'));
    if (positions.length === 0) return;
    const { shiftId, memberId } = selectItem(positions, index);
    const other = selectItem(positions, otherIndex);
    const isSwap = other.memberId !== memberId && other.shiftId !== shiftId;
    const swapFields = isSwap && { coverMemberId: other.memberId, swapShiftId: other.shiftId };
    const input = { requestId: id, type: 'cover', shiftId, ...swapFields };
    await callAsMember(state, memberId, 'submitRequest', input);
    const answer = { requestId: id, isAccepted: true };
    if (isSwap) await callAsMember(state, other.memberId, 'answerCoverRequest', answer);
  },

  async offerToWork(state, { id, index, memberIds }) {
    const shift = selectItem(listByStatus(state.shifts, 'published'), index);
    if (!shift) return;
    await callAsManager(state, 'setShiftOpen', { shiftId: shift.id, isOpen: true });
    const input = { requestId: id, type: 'offer', shiftId: shift.id };
    await callAsMember(state, memberIds[0], 'submitRequest', input);
  },

  async decideRequest(state, parameters) {
    const request = selectItem(listByStatus(state.requests, 'pending'), parameters.index);
    if (!request) return;
    const { decision, memberIds } = parameters;
    const input = { requestId: request.id, decision, coverMemberId: memberIds[1] };
    await callWithOverride(state, 'decideRequest', input, parameters);
  },

  async recordAbsence(state, { id, date, memberIds }) {
    const input = { requestId: id, memberId: memberIds[0], fromDate: date, toDate: date };
    await callAsManager(state, 'recordAbsence', input);
  },

  async cancelLeave(state, parameters) {
    const approvedRequests = listByStatus(state.requests, 'approved');
    const displacingLeave = approvedRequests.filter((leave) => leave.displacedShiftIds.length > 0);
    const leave = selectItem(displacingLeave, parameters.index);
    if (!leave) return;
    await callAsManager(state, 'cancelRequest', { requestId: leave.id });
    const input = { requestId: leave.id, shiftIds: leave.displacedShiftIds };
    await callWithOverride(state, 'restoreLeaveShifts', input, parameters);
  },

  async applyTemplate(state, parameters) {
    const { id, date, departmentId, memberIds } = parameters;
    const crews = memberIds.map((memberId, teamIndex) => ({ teamIndex, memberIds: [memberId] }));
    const range = { fromDate: addDays(date, -2), toDate: addDays(date, 2) };
    const input = { runId: id, templateId: TEMPLATE_ID, departmentId, crews, ...range };
    await previewAndCommit(state, ['previewTemplateRun', 'applyTemplate'], input, parameters);
  },

  async deleteTemplateRun(state, { index }) {
    const run = selectItem(state.templateRuns, index);
    if (run) await callAsManager(state, 'deleteTemplateRun', { runId: run.id });
  },

  async copyWeek(state, parameters) {
    const weeks = { weekStartDate: '2027-03-08', targetWeekStartDate: '2027-03-15' };
    const input = { ...weeks, departmentIds: [parameters.departmentId], includesPeople: true };
    await previewAndCommit(state, ['previewWeekCopy', 'copyWeek'], input, parameters);
  },

  async applyAutoFill(state, { id }) {
    const { assignments } = await callAsManager(state, 'proposeAutoFill', WHOLE_ROSTER);
    if (assignments.length === 0) return;
    await callAsManager(state, 'applyAutoFill', { runId: id, assignments });
  },

  async undoAutoFill(state) {
    const [run] = state.autoFillRuns;
    if (run) await callAsManager(state, 'undoAutoFill', { runId: run.runId });
  },

  async removeMember(state, { memberIds }) {
    await callAsManager(state, 'removeMember', { memberId: memberIds[0] });
  },

  async createClosure(state, { id, date, departmentId }) {
    const selection = { departmentIds: [departmentId], fromDate: date, toDate: date };
    await callAsManager(state, 'createClosure', { closureId: id, name: 'Shutdown', ...selection });
  },
};
