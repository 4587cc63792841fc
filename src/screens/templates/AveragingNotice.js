import { useNavigation } from '@react-navigation/native';
import { findPassingAveragingWeeks, findPatternViolations } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { useSession } from '../../hooks';

/** Names the `averagingWeeks` under which `template` meets `maxHoursWeek`, when it needs another. */
export function AveragingNotice({ template }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { constraints, isManager } = useSession();
  const averagingWeeks = findPassingAveragingWeeks(template, constraints);
  const exceedsWeeklyHours = findPatternViolations(template, constraints).some(
    ({ ruleName }) => ruleName === 'maxHoursWeek',
  );
  if (!exceedsWeeklyHours || averagingWeeks === null) return null;

  return (
    <Notice
      icon="scale-balance"
      title={t('templates.averaging.title')}
      message={t('templates.averaging.message', {
        averagingWeeks,
        context: isManager ? 'manager' : undefined,
      })}
      actionLabel={isManager && t('templates.averaging.action')}
      onAction={() => navigation.navigate('Constraints', { averagingWeeks })}
    />
  );
}
