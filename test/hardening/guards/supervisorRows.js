import { FROZEN_NOW } from '../../support/emulators.js';
import { createTestId, LATE_TIMES } from '../../support/factories.js';
import { WEEK } from './fixture.js';

const override = { reason: 'Line stop', violationKeys: ['key'] };
const overrides = [{ reason: 'Line stop', groupKeys: ['key'] }];
const COMMIT_FIELDS = { conflictDigests: ['digest'], acceptsEmptiedShifts: false };

const READ_ONLY = { isReadOnly: true };
const VALID_IN_ANY_ORGANISATION = { otherOrganisationCode: null };
const ORGANISATION_WIDE = { ...VALID_IN_ANY_ORGANISATION, otherDepartmentOutcome: null };
const REQUEST_SCOPED = { otherDepartmentOutcome: { code: 'requestForbidden' } };

const selectWeek = ({ assembly }) => ({ departmentIds: [assembly.id], ...WEEK });
const selectOpenShift = ({ openShift }) => ({ shiftId: openShift.id });
const selectTemplateRun = ({ templateRun }) => ({ runId: templateRun.id });

const createRunInput = ({ template, assembly, team, worker }) => ({
  runId: createTestId(),
  templateId: template.id,
  departmentId: assembly.id,
  fromDate: '2027-04-05',
  toDate: '2027-04-11',
  crews: [{ teamIndex: 0, teamId: team.id, memberIds: [worker.id] }],
  requiredCount: 2,
  overrides,
});

const createCopyInput = ({ assembly }) => ({
  weekStartDate: WEEK.fromDate,
  targetWeekStartDate: '2027-03-22',
  weekCount: 1,
  departmentIds: [assembly.id],
  includesPeople: true,
  overrides,
});

export const SUPERVISOR_ROWS = {
  saveShift: {
    createInput: ({ workerShift, assembly }) => ({
      shiftId: workerShift.id,
      expectedUpdatedAt: FROZEN_NOW,
      departmentId: assembly.id,
      status: 'published',
      startDate: workerShift.startDate,
      ...LATE_TIMES,
      breakMinutes: 30,
      requiredCount: 2,
      notes: 'Line 2',
      override,
    }),
  },
  deleteShift: {
    createInput: (plant) => ({ ...selectOpenShift(plant), expectedUpdatedAt: FROZEN_NOW }),
    ...VALID_IN_ANY_ORGANISATION,
  },
  setShiftOpen: { createInput: (plant) => ({ ...selectOpenShift(plant), isOpen: false }) },
  assign: {
    createInput: ({ openShift, workerShift, worker }) => ({
      shiftId: openShift.id,
      memberId: worker.id,
      fromShiftId: workerShift.id,
      override,
    }),
  },
  unassign: {
    createInput: ({ workerShift, worker }) => ({ shiftId: workerShift.id, memberId: worker.id }),
  },
  previewPublication: { createInput: selectWeek, ...READ_ONLY, ...VALID_IN_ANY_ORGANISATION },
  publishShifts: { createInput: selectWeek, ...VALID_IN_ANY_ORGANISATION },

  saveTeams: { createInput: ({ team }) => ({ teams: [{ ...team, name: 'Crew A' }] }) },
  deleteTeam: { createInput: ({ team }) => ({ teamId: team.id }), ...VALID_IN_ANY_ORGANISATION },
  saveTemplate: {
    createInput: ({ template }) => ({ ...template, name: 'Weekdays' }),
    ...ORGANISATION_WIDE,
  },
  deleteTemplate: {
    createInput: ({ template }) => ({ templateId: template.id }),
    ...ORGANISATION_WIDE,
  },
  previewTemplateRun: { createInput: createRunInput, ...READ_ONLY },
  applyTemplate: { createInput: (plant) => ({ ...createRunInput(plant), ...COMMIT_FIELDS }) },
  // Every supervisor may read the shifts that it counts.
  summariseTemplateRun: { createInput: selectTemplateRun, ...READ_ONLY, ...ORGANISATION_WIDE },
  deleteTemplateRun: { createInput: selectTemplateRun, ...VALID_IN_ANY_ORGANISATION },
  previewWeekCopy: { createInput: createCopyInput, ...READ_ONLY },
  copyWeek: { createInput: (plant) => ({ ...createCopyInput(plant), ...COMMIT_FIELDS }) },

  proposeAutoFill: { createInput: selectWeek, ...READ_ONLY, ...VALID_IN_ANY_ORGANISATION },
  applyAutoFill: {
    createInput: ({ openShift, worker }) => ({
      runId: createTestId(),
      allowOvertime: true,
      assignments: [{ shiftId: openShift.id, memberId: worker.id }],
    }),
    ...VALID_IN_ANY_ORGANISATION,
  },
  undoAutoFill: {
    createInput: ({ autoFillRun }) => ({ runId: autoFillRun.runId }),
    ...VALID_IN_ANY_ORGANISATION,
  },

  previewClosure: { createInput: selectWeek, ...READ_ONLY, ...VALID_IN_ANY_ORGANISATION },
  createClosure: {
    createInput: (plant) => ({ ...selectWeek(plant), closureId: createTestId(), name: 'Shutdown' }),
  },
  deleteClosure: {
    createInput: ({ closure }) => ({ closureId: closure.id }),
    ...VALID_IN_ANY_ORGANISATION,
  },

  previewRequest: {
    createInput: ({ pendingHoliday }) => ({ requestId: pendingHoliday.id }),
    ...READ_ONLY,
    ...REQUEST_SCOPED,
  },
  decideRequest: {
    createInput: ({ pendingHoliday }) => ({
      requestId: pendingHoliday.id,
      decision: 'approve',
      note: 'Enjoy it',
      override,
    }),
    ...REQUEST_SCOPED,
  },
  recordAbsence: {
    createInput: ({ worker }) => ({
      requestId: createTestId(),
      memberId: worker.id,
      absenceKind: 'sickness',
      reason: 'Flu',
      ...WEEK,
    }),
    ...REQUEST_SCOPED,
  },
  endLeaveEarly: {
    createInput: ({ approvedHoliday }) => ({
      requestId: approvedHoliday.id,
      returnDate: approvedHoliday.toDate,
      remainderId: createTestId(),
    }),
    ...REQUEST_SCOPED,
  },
  restoreLeaveShifts: {
    createInput: ({ cancelledHoliday }) => ({
      requestId: cancelledHoliday.id,
      shiftIds: cancelledHoliday.displacedShiftIds,
      override,
    }),
    ...REQUEST_SCOPED,
  },
  listCoverCandidates: { createInput: selectOpenShift, ...READ_ONLY },
  announceOpenShift: { createInput: selectOpenShift },

  getReport: { createInput: selectWeek, ...READ_ONLY },
  getMemberReport: {
    createInput: (plant) => ({ ...selectWeek(plant), memberId: plant.worker.id }),
    ...READ_ONLY,
  },
};
