import { z } from 'zod';

import {
  appRoleSchema,
  departmentIdsSchema,
  emailSchema,
  idSchema,
  nameSchema,
  skillTagsSchema,
  timeSchema,
} from '../fields.js';
import { LIMITS } from '../limits.js';
import { WEEK_HOURS } from '../time/index.js';
import { MAX_PERIODS_PER_DAY } from './weeklyAvailability.js';

/** How many people one `inviteMembers` call mails. */
export const INVITE_BATCH_SIZE = 20;

// "+44 (0)113 496-0000", with an optional extension such as "ext. 12".
const PHONE_PATTERN = /^\(?\+?(?:[ ()./-]*\d){3,}\)?(?: ?(?:x|ext\.?) ?\d+)?$/i;

const optionalTextSchema = z.string().trim().max(LIMITS.nameLength);
const phoneSchema = z
  .string()
  .max(40, { abort: true })
  .refine((phone) => PHONE_PATTERN.test(phone), { params: { code: 'invalidPhone' } });

/** Returns a schema that parses blank text as null and any other value with `schema`. */
function allowBlank(schema) {
  const isBlank = (value) => typeof value === 'string' && value.trim() === '';
  return z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable());
}

export const memberProfileSchema = z.object({
  name: nameSchema,
  jobTitle: optionalTextSchema,
  employeeNumber: allowBlank(optionalTextSchema),
  email: allowBlank(emailSchema),
  phone: allowBlank(z.string().trim().pipe(phoneSchema)),
  appRole: appRoleSchema,
  departmentIds: departmentIdsSchema,
  skillTags: skillTagsSchema,
  contractHoursWeek: z.number().min(0).max(WEEK_HOURS),
});

export const memberReferenceSchema = z.object({ memberId: idSchema });

export const addMemberSchema = memberProfileSchema
  .partial()
  .extend({ memberId: idSchema, name: nameSchema });

/** Holds the changed fields only, so that a save keeps another manager's change to the rest. */
export const updateMemberSchema = memberProfileSchema.partial().extend({ memberId: idSchema });

/** `memberId` is used when nobody on the staff list has `email`. */
export const sendInviteSchema = z.object({
  memberId: idSchema,
  email: emailSchema,
  name: optionalTextSchema.default(''),
  appRole: appRoleSchema,
  departmentIds: departmentIdsSchema,
});

export const inviteMembersSchema = z.object({
  memberIds: z.array(idSchema).min(1).max(INVITE_BATCH_SIZE),
});

const availabilityPeriodSchema = z
  .object({ startTime: timeSchema, endTime: timeSchema })
  .refine(({ startTime, endTime }) => startTime !== endTime, {
    path: ['endTime'],
    params: { code: 'emptyPeriod' },
  });

const dayAvailabilitySchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.enum(['any', 'none']) }),
  z.object({
    mode: z.enum(['only', 'except']),
    periods: z.array(availabilityPeriodSchema).min(1).max(MAX_PERIODS_PER_DAY),
  }),
]);

export const saveAvailabilitySchema = z.object({
  memberId: idSchema,
  days: z.array(dayAvailabilitySchema).length(7),
});

/** `siteId` is the site of a new department whose row names none. */
export const previewStaffImportSchema = z.object({
  text: z.string().max(LIMITS.importByteCount),
  siteId: idSchema,
});

/** `roleChangeMemberIds` lists the people whose role change the manager confirmed. */
export const importStaffSchema = previewStaffImportSchema.extend({
  roleChangeMemberIds: z.array(idSchema).max(LIMITS.importRowCount).default([]),
});
