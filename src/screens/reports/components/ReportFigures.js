import { useTranslation } from 'react-i18next';

import { FigureTiles } from '../../../components';
import { formatNumber } from '../../../utils';
import { createHoursFigure } from '../hourFormats';

export function MainFigures({ report }) {
  const { t } = useTranslation();
  const { totals, utilisationPercent, understaffedShiftCount } = report;
  return (
    <FigureTiles
      figures={[
        createHoursFigure(totals, 'rosteredHours'),
        {
          label: t('reports.figures.utilisation'),
          value:
            utilisationPercent === null
              ? t('reports.notApplicable')
              : t('reports.percent', { value: utilisationPercent }),
        },
        createHoursFigure(totals, 'overtimeHours'),
        {
          label: t('reports.figures.understaffed', { count: understaffedShiftCount }),
          value: formatNumber(understaffedShiftCount),
          tone: understaffedShiftCount > 0 ? 'danger' : undefined,
        },
      ]}
    />
  );
}

export function SecondaryFigures({ report: { totals, overrideCount } }) {
  const { t } = useTranslation();
  return (
    <FigureTiles
      figures={[
        createHoursFigure(totals, 'holidayHours'),
        createHoursFigure(totals, 'absenceHours'),
        createHoursFigure(totals, 'contractHours'),
        {
          label: t('reports.figures.overrides', { count: overrideCount }),
          value: formatNumber(overrideCount),
          tone: overrideCount > 0 ? 'warning' : undefined,
        },
      ]}
    />
  );
}
