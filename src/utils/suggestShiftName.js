import { getShiftKind } from '@rotaline/domain';
import { t } from 'i18next';

/** "Early", "Day", "Late" or "Night" */
export function suggestShiftName({ startTime, endTime }) {
  const kind = getShiftKind({ startTime, endTime });
  return t(`shifts.kinds.${kind}`);
}
