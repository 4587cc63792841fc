import { isInstantField } from '@rotaline/domain';
import { difference, isEqual, isString, union, uniq } from 'es-toolkit';
import { exists, t } from 'i18next';

import { formatAvailabilityDay, formatDateWithYear, formatInstant, formatList } from '../../utils';

const WEEKDAY_FIELD_PATTERN = /^(mon|tues|wednes|thurs|fri|satur|sun)day$/;
const MAX_SHORT_LIST_LENGTH = 4;

function isBlank(value) {
  return value === null || value === undefined || value.length === 0;
}

function formatValue(fieldName, value, timeZone) {
  if (isBlank(value)) return t('common.none');
  if (Array.isArray(value)) return formatList(value);
  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
  if (WEEKDAY_FIELD_PATTERN.test(fieldName)) return formatAvailabilityDay(value);
  if (isInstantField(fieldName)) return formatInstant(value, timeZone);
  if (typeof value === 'number')
    return t([`audit.quantities.${fieldName}`, 'audit.quantity'], { count: value });
  if (fieldName.endsWith('Date')) return formatDateWithYear(value);
  return exists(`values.${fieldName}`) ? t(`values.${fieldName}.${value}`) : value;
}

function isNameSet(value) {
  return Array.isArray(value) && value.every(isString) && uniq(value).length === value.length;
}

/** Returns "added Dev Nair; removed Tom Reid" for a long set of names, and otherwise null. */
function summariseSetChange(before, after) {
  if (!isNameSet(before) || !isNameSet(after) || before.length <= MAX_SHORT_LIST_LENGTH)
    return null;
  const parts = Object.entries({
    added: difference(after, before),
    removed: difference(before, after),
  })
    .filter(([, names]) => names.length > 0)
    .map(([changeName, names]) => t(`audit.${changeName}`, { names }));
  return parts.join('; ') || null;
}

/**
 * Returns `{ fieldName, label, beforeText, afterText }` for each field that an audit entry changed.
 * `beforeText` is null for a creation or a summary, and `afterText` for a deletion.
 */
export function describeAuditChanges({ before, after }, timeZone) {
  return union(Object.keys(after ?? {}), Object.keys(before ?? {}))
    .filter((fieldName) => !isEqual(before?.[fieldName], after?.[fieldName]))
    .filter((fieldName) => !isBlank(before?.[fieldName]) || !isBlank(after?.[fieldName]))
    .map((fieldName) => {
      const field = { fieldName, label: t(`fields.${fieldName}`) };
      const summary = summariseSetChange(before?.[fieldName], after?.[fieldName]);
      if (summary) return { ...field, beforeText: null, afterText: summary };
      return {
        ...field,
        beforeText: before && formatValue(fieldName, before[fieldName], timeZone),
        afterText: after && formatValue(fieldName, after[fieldName], timeZone),
      };
    });
}
