import { z } from 'zod';

import { addDateRangeFields, departmentIdsSchema, idSchema, nameSchema } from '../fields.js';
import { timeZoneSchema } from '../organisation/index.js';
import { WEEK_HOURS } from '../time/index.js';

export const MAX_AVERAGING_WEEKS = 26;

export const organisationSettingsSchema = z.object({
  organisationName: nameSchema,
  timeZone: timeZoneSchema,
});

export const deleteOrganisationSchema = z.object({ organisationName: nameSchema });

export const constraintsSchema = z.object({
  maxHoursWeek: z.number().min(1).max(WEEK_HOURS),
  averagingWeeks: z.number().int().min(1).max(MAX_AVERAGING_WEEKS),
  minRestHours: z.number().min(0).max(48),
  maxShiftHours: z.number().min(1).max(24),
  maxConsecutiveDays: z.number().int().min(1).max(56),
  overtimeAfterHoursWeek: z.number().min(0).max(WEEK_HOURS),
});

export const siteReferenceSchema = z.object({ siteId: idSchema });
export const saveSiteSchema = siteReferenceSchema.extend({ name: nameSchema });

export const departmentReferenceSchema = z.object({ departmentId: idSchema });
export const saveDepartmentSchema = departmentReferenceSchema.extend({
  siteId: idSchema,
  name: nameSchema,
});

export const previewArchiveSchema = z.object({ departmentIds: departmentIdsSchema });

const closedDepartmentsSchema = z.object({ departmentIds: departmentIdsSchema.min(1) });

export const previewClosureSchema = addDateRangeFields(closedDepartmentsSchema);
export const createClosureSchema = addDateRangeFields(
  closedDepartmentsSchema.extend({ closureId: idSchema, name: nameSchema }),
);
export const deleteClosureSchema = z.object({ closureId: idSchema });
