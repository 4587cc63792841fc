import { isEqual, union } from 'es-toolkit';
import { exists, t } from 'i18next';

import { formatDateWithYear, formatInstant, formatList, formatNumber } from '../../utils';

const INSTANT_FIELD_PATTERN = /^(start|end|from|to|\w+At)$/;

function isBlank(value) {
  return value === null || value === undefined || value.length === 0;
}

function formatValue(fieldName, value, timeZone) {
  if (isBlank(value)) return t('common.none');
  if (Array.isArray(value)) return formatList(value);
  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
  if (INSTANT_FIELD_PATTERN.test(fieldName)) return formatInstant(value, timeZone);
  if (typeof value === 'number') return formatNumber(value);
  if (fieldName.endsWith('Date')) return formatDateWithYear(value);
  return exists(`values.${fieldName}`) ? t(`values.${fieldName}.${value}`) : value;
}

/**
 * Returns `{ fieldName, label, beforeText, afterText }` for each field that an audit entry changed.
 * `beforeText` is null for a creation, and `afterText` for a deletion.
 */
export function describeAuditChanges({ before, after }, timeZone) {
  return union(Object.keys(after ?? {}), Object.keys(before ?? {}))
    .filter((fieldName) => !isEqual(before?.[fieldName], after?.[fieldName]))
    .filter((fieldName) => !isBlank(before?.[fieldName]) || !isBlank(after?.[fieldName]))
    .map((fieldName) => ({
      fieldName,
      label: t(`fields.${fieldName}`),
      beforeText: before && formatValue(fieldName, before[fieldName], timeZone),
      afterText: after && formatValue(fieldName, after[fieldName], timeZone),
    }));
}
