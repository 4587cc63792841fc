import { DEFAULT_CONSTRAINTS } from '@rotaline/domain';

import { createTestEmail, createTestId } from '../../support/factories.js';

const selectWorker = ({ worker }) => ({ memberId: worker.id });
const selectInvitee = ({ invitee }) => ({ memberId: invitee.id });

const createInviteInput = ({ assembly }) => ({
  memberId: createTestId(),
  name: 'Tom Reed',
  email: createTestEmail(),
  appRole: 'supervisor',
  departmentIds: [assembly.id],
});

const createProfileInput = (plant) => ({
  ...createInviteInput(plant),
  jobTitle: 'Welder',
  employeeNumber: '1042',
  phone: '0113 496 0000',
  skillTags: ['Forklift'],
  contractHoursWeek: 37.5,
});

const createImportInput = ({ site }) => ({
  siteId: site.id,
  text: 'Name,Department\nTom Reed,Assembly',
});

export const MANAGER_ROWS = {
  addMember: { createInput: createProfileInput },
  updateMember: {
    createInput: (plant) => ({ ...createProfileInput(plant), ...selectInvitee(plant) }),
  },
  saveAvailability: {
    createInput: (plant) => ({
      ...selectWorker(plant),
      days: Array(7).fill({ mode: 'only', periods: [{ startTime: '06:00', endTime: '18:00' }] }),
    }),
  },
  sendInvite: { createInput: createInviteInput, isIdempotent: false },
  resendInvite: { createInput: selectInvitee, isIdempotent: false },
  inviteMembers: {
    createInput: ({ uninvitedWorker }) => ({ memberIds: [uninvitedWorker.id] }),
    otherOrganisationCode: null,
  },
  withdrawInvite: { createInput: selectInvitee },
  previewMemberRemoval: { createInput: selectWorker, isReadOnly: true },
  removeMember: { createInput: selectWorker },
  previewStaffImport: { createInput: createImportInput, isReadOnly: true },
  importStaff: {
    createInput: (plant) => ({
      ...createImportInput(plant),
      roleChangeMemberIds: [plant.worker.id],
    }),
  },

  updateOrganisation: {
    createInput: () => ({ organisationName: 'Southfield Works', timeZone: 'Europe/London' }),
    otherOrganisationCode: null,
  },
  updateConstraints: {
    createInput: () => ({ ...DEFAULT_CONSTRAINTS, maxHoursWeek: 60 }),
    otherOrganisationCode: null,
  },
  deleteOrg: {
    createInput: ({ organisation }) => ({ organisationName: organisation.name }),
    isAudited: false,
    otherOrganisationCode: null,
  },
  saveSite: {
    createInput: ({ site }) => ({ siteId: site.id, name: 'Hull' }),
    otherOrganisationCode: null,
  },
  saveDepartment: {
    createInput: ({ site, assembly }) => ({
      siteId: site.id,
      departmentId: assembly.id,
      name: 'Welding',
    }),
  },
  previewArchive: {
    createInput: ({ assembly }) => ({ departmentIds: [assembly.id] }),
    isReadOnly: true,
    otherOrganisationCode: null,
  },
  archiveSite: { createInput: ({ site }) => ({ siteId: site.id }) },
  archiveDepartment: { createInput: ({ assembly }) => ({ departmentId: assembly.id }) },
  restoreSite: { createInput: ({ archivedSite }) => ({ siteId: archivedSite.id }) },
  restoreDepartment: {
    createInput: ({ archivedDepartment }) => ({ departmentId: archivedDepartment.id }),
  },
};
