import { z } from 'zod';

import {
  addDateRangeFields,
  dateSchema,
  idSchema,
  noteSchema,
  overrideSchema,
  timeSchema,
} from '../fields.js';
import { ABSENCE_KINDS, LEAVE_TYPES } from './request.js';

export const MAX_CHECKED_SHIFT_COUNT = 200;
const MAX_RESTORED_SHIFT_COUNT = 1_000;

const reasonSchema = noteSchema.default('');

/** The period and reason of a holiday or an absence. The times count only when not `isAllDay`. */
export const leaveFormSchema = addDateRangeFields(
  z.object({
    isAllDay: z.boolean().default(true),
    fromTime: timeSchema.nullish(),
    toTime: timeSchema.nullish(),
    absenceKind: z.enum(ABSENCE_KINDS).default('other'),
    reason: reasonSchema,
  }),
)
  .refine(({ isAllDay, fromTime }) => isAllDay || fromTime, {
    path: ['fromTime'],
    params: { code: 'leaveTimeRequired' },
  })
  .refine(({ isAllDay, toTime }) => isAllDay || toTime, {
    path: ['toTime'],
    params: { code: 'leaveTimeRequired' },
    abort: true,
  })
  .refine(
    ({ isAllDay, fromDate, toDate, fromTime, toTime }) =>
      isAllDay || fromDate !== toDate || fromTime !== toTime,
    {
      path: ['toTime'],
      params: { code: 'equalTimes' },
    },
  );

const coverFormSchema = z
  .object({
    shiftId: idSchema,
    coverMemberId: idSchema.nullish(),
    swapShiftId: idSchema.nullish(),
    reason: reasonSchema,
  })
  .refine(({ coverMemberId, swapShiftId }) => !swapShiftId || coverMemberId, {
    path: ['coverMemberId'],
    params: { code: 'swapNeedsColleague' },
  });

const overtimeFormSchema = z.object({
  date: dateSchema,
  hours: z.number().min(0.25).max(24),
  departmentId: idSchema,
  reason: reasonSchema,
});

export const requestIdSchema = z.object({ requestId: idSchema });

export const submitRequestSchema = z.discriminatedUnion('type', [
  leaveFormSchema.safeExtend({ requestId: idSchema, type: z.enum(LEAVE_TYPES) }),
  coverFormSchema.safeExtend({ requestId: idSchema, type: z.literal('cover') }),
  overtimeFormSchema.extend({ requestId: idSchema, type: z.literal('overtime') }),
  requestIdSchema.extend({ type: z.literal('offer'), shiftId: idSchema, reason: reasonSchema }),
]);

export const recordAbsenceSchema = leaveFormSchema.safeExtend({
  requestId: idSchema,
  memberId: idSchema,
  type: z.enum(LEAVE_TYPES).default('absence'),
});

export const decideRequestSchema = requestIdSchema.extend({
  decision: z.enum(['approve', 'decline']),
  note: noteSchema.default(''),
  coverMemberId: idSchema.nullish(),
  override: overrideSchema.nullish(),
});

export const answerCoverRequestSchema = requestIdSchema.extend({ isAccepted: z.boolean() });

export const restoreLeaveShiftsSchema = requestIdSchema.extend({
  shiftIds: z.array(idSchema).min(1).max(MAX_RESTORED_SHIFT_COUNT),
  override: overrideSchema.nullish(),
});

export const endLeaveEarlySchema = requestIdSchema.extend({
  returnDate: dateSchema,
  remainderId: idSchema,
});

export const coverShiftSchema = z.object({ shiftId: idSchema });

export const listCoverCandidatesSchema = coverShiftSchema.extend({
  isWholeSite: z.boolean().default(false),
});

export const checkOpenShiftsSchema = z.object({
  shiftIds: z.array(idSchema).max(MAX_CHECKED_SHIFT_COUNT),
});
