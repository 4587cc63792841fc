import { uniq } from 'es-toolkit';
import { z } from 'zod';

import {
  addDateRangeFields,
  dateSchema,
  departmentIdsSchema,
  idSchema,
  nameSchema,
  noteSchema,
  skillTagsSchema,
  timeSchema,
} from '../fields.js';
import { LIMITS } from '../limits.js';
import { getWallClockMinutes, getWeekStartDate } from '../time/index.js';

export const TEMPLATE_LIMITS = { cycleDays: 56, teamCount: 26, copyWeekCount: 12 };

function hasNoDuplicates(values) {
  return uniq(values).length === values.length;
}

const teamMemberIdsSchema = z.array(idSchema).max(LIMITS.shiftMemberCount).overwrite(uniq);

export const teamSchema = z.object({
  id: idSchema,
  departmentId: idSchema,
  name: nameSchema,
  memberIds: teamMemberIdsSchema,
});

export const individualStaffSchema = z.object({ memberIds: teamMemberIdsSchema.min(1) });

export const saveTeamsSchema = z.object({
  teams: z.array(teamSchema).min(1).max(TEMPLATE_LIMITS.teamCount),
});

export const shiftTypeSchema = z
  .object({
    name: nameSchema,
    start: timeSchema,
    end: timeSchema,
    breakMinutes: z.int().min(0).default(0),
  })
  .refine(({ start, end }) => start !== end, { path: ['end'], params: { code: 'equalTimes' } })
  .refine(
    ({ start, end, breakMinutes }) =>
      breakMinutes < getWallClockMinutes({ startTime: start, endTime: end }),
    { path: ['breakMinutes'], params: { code: 'breakTooLong' } },
  );

const patternEntrySchema = z.discriminatedUnion('off', [
  z.object({ day: z.int(), off: z.literal(true) }),
  shiftTypeSchema.safeExtend({ day: z.int(), off: z.undefined().optional() }),
]);

export const templateSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    cycleDays: z.int().min(1).max(TEMPLATE_LIMITS.cycleDays),
    pattern: z.array(patternEntrySchema).max(TEMPLATE_LIMITS.cycleDays),
    teamOffsets: z.array(z.int().min(0)).min(1).max(TEMPLATE_LIMITS.teamCount),
  })
  .refine(
    ({ pattern, cycleDays }) =>
      pattern.length === cycleDays && pattern.every(({ day }, index) => day === index),
    { path: ['pattern'], params: { code: 'patternIncomplete' } },
  )
  .refine(({ pattern }) => pattern.some((entry) => !entry.off), {
    path: ['pattern'],
    params: { code: 'patternEmpty' },
  })
  .refine(({ teamOffsets, cycleDays }) => teamOffsets.every((offset) => offset < cycleDays), {
    path: ['teamOffsets'],
    params: { code: 'offsetOutsideCycle' },
  });

// The server reads a team's members from its document, so `memberIds` counts only without `teamId`.
const crewSchema = z
  .object({
    teamIndex: z.int().min(0),
    teamId: idSchema.nullable().default(null),
    memberIds: teamMemberIdsSchema.default([]),
  })
  .refine(({ teamId, memberIds }) => teamId !== null || memberIds.length > 0, {
    params: { code: 'crewRequired' },
  });

const crewsSchema = z
  .array(crewSchema)
  .max(TEMPLATE_LIMITS.teamCount)
  .refine((crews) => crews.length > 0, { params: { code: 'crewRequired' } })
  .refine(
    (crews) =>
      hasNoDuplicates(crews.map(({ teamIndex }) => teamIndex)) &&
      hasNoDuplicates(crews.map(getCrewKey)),
    { params: { code: 'crewRepeated' } },
  );

/** Returns what identifies a crew across runs: its team, or else its set of people. */
export function getCrewKey({ teamId, memberIds }) {
  return teamId ?? [...memberIds].sort().join();
}

export const templateRunSchema = addDateRangeFields(
  z.object({
    templateId: idSchema,
    departmentId: idSchema,
    anchorDate: dateSchema.nullable().default(null),
    crews: crewsSchema,
    requiredCount: z.int().min(1).max(LIMITS.shiftMemberCount).nullable().default(null),
    requiredSkills: skillTagsSchema.default([]),
  }),
);

const weekStartDateSchema = dateSchema.transform(getWeekStartDate);

export const weekCopySchema = z
  .object({
    weekStartDate: weekStartDateSchema,
    targetWeekStartDate: weekStartDateSchema,
    weekCount: z.int().min(1).max(TEMPLATE_LIMITS.copyWeekCount).default(1),
    departmentIds: departmentIdsSchema.min(1),
    includesPeople: z.boolean(),
  })
  .refine(({ weekStartDate, targetWeekStartDate }) => weekStartDate !== targetWeekStartDate, {
    path: ['targetWeekStartDate'],
    params: { code: 'sameWeek' },
  });

const keysSchema = z.array(z.string().max(300)).max(LIMITS.memberCount * 10);

export const groupOverrideSchema = z.object({
  reason: noteSchema.min(1),
  groupKeys: keysSchema.min(1),
});

const previewFields = {
  overrides: z.array(groupOverrideSchema).max(LIMITS.shiftMemberCount).default([]),
};

// `conflictDigests` come from the preview, and state which conflicts the supervisor saw.
const commitFields = {
  ...previewFields,
  conflictDigests: keysSchema.default([]),
  acceptsEmptiedShifts: z.boolean().default(false),
};

export const previewTemplateRunSchema = templateRunSchema.safeExtend({
  runId: idSchema,
  ...previewFields,
});
export const applyTemplateSchema = templateRunSchema.safeExtend({
  runId: idSchema,
  ...commitFields,
});
export const previewWeekCopySchema = weekCopySchema.safeExtend(previewFields);
export const copyWeekSchema = weekCopySchema.safeExtend(commitFields);

export const teamReferenceSchema = z.object({ teamId: idSchema });
export const templateReferenceSchema = z.object({ templateId: idSchema });
export const templateRunReferenceSchema = z.object({ runId: idSchema });
