import { useTranslation } from 'react-i18next';

import { createAlertFigure, createCountFigure, FigureTiles } from '../../components';
import { formatHours } from '../../utils';

export function ProposalSummary({ preview }) {
  const { t } = useTranslation();
  const { assignments, vacancyCount, overtimeHours } = preview;
  return (
    <FigureTiles
      figures={[
        createCountFigure('autoFill.figures.filled', assignments.length),
        createAlertFigure('autoFill.figures.vacant', vacancyCount),
        { value: formatHours(overtimeHours), label: t('autoFill.figures.overtime') },
      ]}
    />
  );
}
