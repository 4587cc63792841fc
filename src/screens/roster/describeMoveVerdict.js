import { getMoveVerdict } from '@rotaline/domain';
import { t } from 'i18next';

import { describeViolation } from '../../components/shifts';

/** Returns the `{ tone, icon, label }` that says whether `member` fits on `shift`. */
export function describeMoveVerdict({ data: schedule, error }, shift, { member, fromShift }) {
  if (shift.memberIds.includes(member.id))
    return { tone: 'neutral', label: t('roster.verdict.alreadyAssigned') };
  if (error)
    return { tone: 'neutral', icon: 'help-circle-outline', label: t('roster.verdict.unchecked') };
  if (!schedule) return { tone: 'neutral', label: t('roster.verdict.checking') };

  const { violations, weeklyHours } = getMoveVerdict(schedule, shift, fromShift?.id);
  if (violations.length === 0) {
    return {
      tone: 'success',
      icon: 'check',
      label: t('roster.verdict.fits', { hours: weeklyHours }),
    };
  }
  const { tone, icon, shortText } = describeViolation(violations[0]);
  return { tone, icon, label: shortText };
}
