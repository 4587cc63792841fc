import { z } from 'zod';

import { addDateRangeFields, departmentIdsSchema, idSchema } from '../fields.js';

export const AUTO_FILL_MAX_DAY_COUNT = 8 * 7;

// Keeps a proposal, at about 150 bytes an assignment, under the 32 MB of a function's response.
export const AUTO_FILL_MAX_VACANCY_COUNT = 100_000;

export const proposeAutoFillSchema = addDateRangeFields(
  z.object({ departmentIds: departmentIdsSchema.min(1), allowOvertime: z.boolean().default(true) }),
  AUTO_FILL_MAX_DAY_COUNT,
);

export const undoAutoFillSchema = z.object({ runId: idSchema });

export const applyAutoFillSchema = undoAutoFillSchema.extend({
  allowOvertime: z.boolean().default(true),
  assignments: z
    .array(z.object({ shiftId: idSchema, memberId: idSchema }))
    .min(1)
    .max(AUTO_FILL_MAX_VACANCY_COUNT),
});
