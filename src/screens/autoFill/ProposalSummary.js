import { useTranslation } from 'react-i18next';

import { createCountFigure, FigureTiles } from '../../components';
import { formatHours } from '../../utils';

export function ProposalSummary({ preview }) {
  const { t } = useTranslation();
  const { assignments, vacancyCount, overtimeHours } = preview;
  return (
    <FigureTiles
      figures={[
        createCountFigure('autoFill.figures.filled', assignments.length),
        createCountFigure(
          'autoFill.figures.vacant',
          vacancyCount,
          vacancyCount > 0 ? 'danger' : undefined,
        ),
        { value: formatHours(overtimeHours), label: t('autoFill.figures.overtime') },
      ]}
    />
  );
}
