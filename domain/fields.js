import { uniq, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { LIMITS } from './limits.js';
import { APP_ROLES } from './permissions.js';
import { getSkillKey } from './text.js';
import { countDays } from './time/index.js';

// A refinement carries `params.code` and no message: the app shows `validation.<code>`.

/** Ids serve as object keys, so an inherited key such as `constructor` is not an id. */
export const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9][\w-]{0,199}$/)
  .refine((id) => !(id in Object.prototype), { params: { code: 'invalid' } });

export const nameSchema = z.string().trim().min(1).max(LIMITS.nameLength);
export const noteSchema = z.string().trim().max(LIMITS.noteLength);
export const emailSchema = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email());
export const appRoleSchema = z.enum(APP_ROLES);
export const timeSchema = z.iso.time({ precision: -1, abort: true });
export const dateSchema = z.iso
  .date({ abort: true })
  .refine((date) => date >= '2000-01-01' && date < '2100-01-01', {
    params: { code: 'dateOutOfRange' },
    abort: true,
  });

export const departmentIdsSchema = z.array(idSchema).max(LIMITS.departmentCount).overwrite(uniq);

export const skillTagsSchema = z
  .array(nameSchema)
  .max(LIMITS.skillTagCount)
  .overwrite((skillTags) => uniqBy(skillTags, getSkillKey));

/** A supervisor's reason, with the keys of the violations that were on screen. */
export const overrideSchema = z.object({
  reason: noteSchema.min(1),
  violationKeys: z.array(z.string().max(1_000)).max(LIMITS.shiftMemberCount * 10),
});

/** Returns `objectSchema` with an inclusive `fromDate` and `toDate` spanning at most `maxDayCount`. */
export function addDateRangeFields(objectSchema, maxDayCount = LIMITS.rangeDayCount) {
  return objectSchema
    .extend({ fromDate: dateSchema, toDate: dateSchema })
    .refine(({ fromDate, toDate }) => fromDate <= toDate, {
      path: ['toDate'],
      params: { code: 'rangeReversed' },
    })
    .refine(({ fromDate, toDate }) => countDays(fromDate, toDate) <= maxDayCount, {
      path: ['toDate'],
      params: { code: 'rangeTooLong', maxDayCount },
    });
}

/** Returns true when the entity field `fieldName` holds an instant. */
export function isInstantField(fieldName) {
  return /^(start|end|from|to|at|\w+At)$/.test(fieldName);
}
