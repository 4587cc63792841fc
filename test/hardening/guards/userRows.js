import { createTestEmail, createTestId } from '../../support/factories.js';
import { requestCredential } from '../../support/signIn.js';
import { WEEK } from './fixture.js';

export const PUBLIC_ROWS = {
  checkConnection: { createInput: () => ({}), isReadOnly: true },
  requestSignIn: {
    createInput: () => ({ email: createTestEmail() }),
    isAudited: false,
    isIdempotent: false,
  },
  redeemSignIn: { createInput: () => requestCredential(), isAudited: false },
};

export const SIGNED_IN_ROWS = {
  listMemberships: { createInput: () => ({}), isReadOnly: true },
  refreshClaims: { createInput: ({ orgId }) => ({ orgId }), isReadOnly: true },
  createOrganisation: {
    createInput: () => ({
      creationId: createTestId(),
      managerName: 'Paul Grant',
      organisationName: 'Southfield Works',
      firstSiteName: 'Hull',
      timeZone: 'Europe/London',
    }),
  },
};

export const WORKER_ROWS = {
  submitRequest: {
    createInput: ({ openShift }) => ({
      requestId: createTestId(),
      type: 'offer',
      shiftId: openShift.id,
      reason: 'Free that day',
    }),
    otherDepartmentOutcome: { code: 'notFound' },
  },
  cancelRequest: {
    createInput: ({ pendingHoliday }) => ({ requestId: pendingHoliday.id }),
    otherDepartmentOutcome: { code: 'requestNotCancellable' },
  },
  answerCoverRequest: {
    createInput: ({ coverRequest }) => ({ requestId: coverRequest.id, isAccepted: true }),
    otherDepartmentOutcome: { code: 'requestForbidden' },
  },
  listCoverColleagues: {
    createInput: ({ workerShift }) => ({ shiftId: workerShift.id }),
    isReadOnly: true,
    otherDepartmentOutcome: { code: 'notFound' },
  },
  checkOpenShifts: {
    createInput: ({ openShift }) => ({ shiftIds: [openShift.id] }),
    isReadOnly: true,
    otherOrganisationCode: null,
    otherDepartmentOutcome: { result: { assessments: [] } },
  },
  exportShifts: {
    createInput: ({ assembly, site }) => ({
      scope: 'department',
      format: 'csv',
      departmentId: assembly.id,
      siteId: site.id,
      ...WEEK,
    }),
    isReadOnly: true,
    otherDepartmentOutcome: { result: { file: null, shiftCount: 0, draftCount: 0 } },
  },
  listCalendarEvents: {
    createInput: ({ workerShift }) => ({ shiftId: workerShift.id }),
    isReadOnly: true,
    otherOrganisationCode: null,
    otherDepartmentOutcome: { result: [] },
  },
  updateReminderLead: {
    createInput: () => ({ reminderLeadMinutes: 120 }),
    otherOrganisationCode: null,
    otherDepartmentOutcome: null,
  },
};
