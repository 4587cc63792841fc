import { useTranslation } from 'react-i18next';

import { createCountFigure, FigureTiles } from '../../components';
import { createHoursFigure } from './hourFormats';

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
        createCountFigure(
          'reports.figures.understaffed',
          understaffedShiftCount,
          understaffedShiftCount > 0 ? 'danger' : undefined,
        ),
      ]}
    />
  );
}

export function SecondaryFigures({ report: { totals, overrideCount } }) {
  return (
    <FigureTiles
      figures={[
        createHoursFigure(totals, 'holidayHours'),
        createHoursFigure(totals, 'absenceHours'),
        createHoursFigure(totals, 'contractHours'),
        createCountFigure(
          'reports.figures.overrides',
          overrideCount,
          overrideCount > 0 ? 'warning' : undefined,
        ),
      ]}
    />
  );
}
