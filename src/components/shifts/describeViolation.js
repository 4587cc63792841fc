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

/** Returns the icon, tone and texts of a violation. `detail` needs the violation's `memberName`. */
export function describeViolation(violation) {
  const { ruleName, severity, averagingWeeks } = violation;
  const parameters = {
    memberName: '',
    ...violation,
    context: averagingWeeks > 1 ? 'averaged' : undefined,
  };
  return {
    icon: RULE_ICONS[ruleName],
    tone: severity === 'warning' ? 'warning' : 'danger',
    title: t(`rules.${ruleName}.title`),
    shortText: t(`rules.${ruleName}.short`, parameters),
    detail: t(`rules.${ruleName}.detail`, parameters),
  };
}
