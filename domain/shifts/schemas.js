import { z } from 'zod';

import {
  addDateRangeFields,
  dateSchema,
  departmentIdsSchema,
  idSchema,
  nameSchema,
  noteSchema,
  overrideSchema,
  skillTagsSchema,
  timeSchema,
} from '../fields.js';
import { LIMITS } from '../limits.js';
import { getWallClockMinutes } from '../time/index.js';

export const shiftFormSchema = z
  .object({
    name: nameSchema,
    departmentId: idSchema,
    startDate: dateSchema,
    startTime: timeSchema,
    endTime: timeSchema,
    breakMinutes: z.int().min(0).default(0),
    requiredCount: z.int().min(1).max(LIMITS.shiftMemberCount),
    requiredSkills: skillTagsSchema.default([]),
    notes: noteSchema.default(''),
  })
  .refine(({ startTime, endTime }) => startTime !== endTime, {
    path: ['endTime'],
    params: { code: 'equalTimes' },
    abort: true,
  })
  .refine((times) => times.breakMinutes < getWallClockMinutes(times), {
    path: ['breakMinutes'],
    params: { code: 'breakTooLong' },
  });

export const saveShiftSchema = shiftFormSchema.safeExtend({
  shiftId: idSchema,
  expectedUpdatedAt: z.int().nullable().default(null),
  status: z.enum(['draft', 'published']),
  override: overrideSchema.nullish(),
});

export const deleteShiftSchema = z.object({ shiftId: idSchema, expectedUpdatedAt: z.int() });

export const setShiftOpenSchema = z.object({ shiftId: idSchema, isOpen: z.boolean() });

export const unassignSchema = z.object({ shiftId: idSchema, memberId: idSchema });

export const assignSchema = unassignSchema.extend({
  fromShiftId: idSchema.nullish(),
  override: overrideSchema.nullish(),
});

export const publishShiftsSchema = addDateRangeFields(
  z.object({ departmentIds: departmentIdsSchema.min(1), templateRunId: idSchema.nullish() }),
);
