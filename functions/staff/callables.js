import {
  addMemberSchema,
  importStaffSchema,
  inviteMembersSchema,
  memberReferenceSchema,
  previewStaffImportSchema,
  saveAvailabilitySchema,
  sendInviteSchema,
  updateMemberSchema,
} from '@rotaline/domain';

import { BULK_RUNTIME_OPTIONS } from '../core/index.js';
import { importStaff } from './importStaff.js';
import { inviteMembers, resendInvite, sendInvite, withdrawInvite } from './invites.js';
import { previewStaffImport } from './previewStaffImport.js';
import { previewMemberRemoval, removeMember } from './removeMember.js';
import { saveAvailability } from './saveAvailability.js';
import { addMember, updateMember } from './saveMember.js';

export const staffCallables = {
  addMember: { access: 'manager', schema: addMemberSchema, handler: addMember },
  updateMember: { access: 'manager', schema: updateMemberSchema, handler: updateMember },
  saveAvailability: {
    access: 'manager',
    schema: saveAvailabilitySchema,
    handler: saveAvailability,
  },
  sendInvite: { access: 'manager', schema: sendInviteSchema, handler: sendInvite },
  resendInvite: { access: 'manager', schema: memberReferenceSchema, handler: resendInvite },
  inviteMembers: { access: 'manager', schema: inviteMembersSchema, handler: inviteMembers },
  withdrawInvite: { access: 'manager', schema: memberReferenceSchema, handler: withdrawInvite },
  previewMemberRemoval: {
    access: 'manager',
    schema: memberReferenceSchema,
    handler: previewMemberRemoval,
  },
  removeMember: {
    access: 'manager',
    schema: memberReferenceSchema,
    handler: removeMember,
    runtimeOptions: BULK_RUNTIME_OPTIONS,
  },
  previewStaffImport: {
    access: 'manager',
    schema: previewStaffImportSchema,
    handler: previewStaffImport,
    runtimeOptions: BULK_RUNTIME_OPTIONS,
  },
  importStaff: {
    access: 'manager',
    schema: importStaffSchema,
    handler: importStaff,
    runtimeOptions: BULK_RUNTIME_OPTIONS,
  },
};
