import { z } from 'zod';

import { addDateRangeFields, departmentIdsSchema, idSchema } from '../fields.js';

export const EXPORT_SCOPES = ['mine', 'department', 'site'];
export const EXPORT_FORMATS = ['ical', 'csv'];

export const calendarEventsSchema = z.object({ shiftId: idSchema.optional() });

export const reportSchema = addDateRangeFields(
  z.object({ departmentIds: departmentIdsSchema.min(1) }),
);

export const memberReportSchema = reportSchema.safeExtend({ memberId: idSchema });

export const exportShiftsSchema = addDateRangeFields(
  z.object({
    scope: z.enum(EXPORT_SCOPES),
    format: z.enum(EXPORT_FORMATS),
    departmentId: idSchema.nullish(),
    siteId: idSchema.nullish(),
  }),
)
  .refine(({ scope, departmentId }) => scope !== 'department' || Boolean(departmentId), {
    path: ['departmentId'],
    params: { code: 'exportDepartmentMissing' },
  })
  .refine(({ scope, siteId }) => scope !== 'site' || Boolean(siteId), {
    path: ['siteId'],
    params: { code: 'exportSiteMissing' },
  });
