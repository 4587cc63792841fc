import { useTranslation } from 'react-i18next';

import { createAlertFigure, FigureTiles } from '../../components';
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
        createAlertFigure('reports.figures.understaffed', understaffedShiftCount),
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
        createAlertFigure('reports.figures.overrides', overrideCount, 'warning'),
      ]}
    />
  );
}
