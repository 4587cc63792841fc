import { useTranslation } from 'react-i18next';

import { FigureTiles } from '../../components';
import { formatHours, formatNumber } from '../../utils';

export function ProposalSummary({ preview }) {
  const { t } = useTranslation();
  const { assignments, vacancyCount, overtimeHours } = preview;
  return (
    <FigureTiles
      figures={[
        {
          value: formatNumber(assignments.length),
          label: t('autoFill.figures.filled', { count: assignments.length }),
        },
        {
          value: formatNumber(vacancyCount),
          label: t('autoFill.figures.vacant'),
          tone: vacancyCount > 0 ? 'danger' : undefined,
        },
        { value: formatHours(overtimeHours), label: t('autoFill.figures.overtime') },
      ]}
    />
  );
}
