import { maxBy } from 'es-toolkit';
import { t } from 'i18next';

export const RULE_ICONS = {
  overlap: 'layers',
  minRestHours: 'sleep',
  maxHoursWeek: 'clock-alert-outline',
  maxConsecutiveDays: 'calendar-alert',
  requiredSkills: 'certificate-outline',
  approvedLeave: 'beach',
  availability: 'calendar-clock',
};

function getTextContext({ averagingWeeks, actualValue }) {
  if (averagingWeeks > 1) return 'averaged';
  return actualValue === 0 ? 'none' : undefined;
}

/** Returns the icon, tone and texts of a violation. `detail` needs the violation's `memberName`. */
export function describeViolation(violation) {
  const { ruleName, severity } = violation;
  const parameters = {
    memberName: '',
    ...violation,
    context: getTextContext(violation),
  };
  return {
    icon: RULE_ICONS[ruleName],
    tone: severity === 'warning' ? 'warning' : 'danger',
    title: t(`rules.${ruleName}.title`),
    shortText: t(`rules.${ruleName}.short`, parameters),
    detail: t(`rules.${ruleName}.detail`, parameters),
  };
}

/** Returns the one of `violations`, which share a rule, that is furthest from its limit. */
export function findWorstViolation(violations) {
  return maxBy(violations, ({ actualValue, limitValue }) => Math.abs(actualValue - limitValue));
}
