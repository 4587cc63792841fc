import { countDays } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';

import { createCountFigure, EmptyState, FigureTiles, Notice } from '../../../components';
import { Conflicts } from './Conflicts';
import { PreviewChart } from './PreviewChart';

export function PreviewContent({ preview, template, draftPreview }) {
  const { t } = useTranslation();
  const { existingShiftCount, closedShiftCount, closureNames } = preview;
  const conflictCount = preview.vacancyCount + preview.overrideCount;
  return (
    <>
      <FigureTiles
        figures={[
          createCountFigure('templates.preview.days', countDays(preview.fromDate, preview.toDate)),
          createCountFigure('templates.preview.draftShifts', preview.newShiftCount),
          createCountFigure(
            'templates.preview.conflicts',
            conflictCount,
            conflictCount > 0 ? 'danger' : 'success',
          ),
        ]}
      />
      {existingShiftCount > 0 && (
        <Notice message={t('templates.preview.existing', { count: existingShiftCount })} />
      )}
      {closedShiftCount > 0 && (
        <Notice
          icon="calendar-remove-outline"
          message={t('templates.preview.closed', { count: closedShiftCount, closureNames })}
        />
      )}
      {preview.rows.length > 0 ? (
        <PreviewChart preview={preview} />
      ) : (
        <EmptyState
          icon="calendar-blank-outline"
          title={t('templates.preview.noShiftsTitle')}
          message={t('templates.preview.noShiftsMessage')}
        />
      )}
      {preview.conflictGroups.length > 0 && (
        <Conflicts preview={preview} template={template} draftPreview={draftPreview} />
      )}
    </>
  );
}
