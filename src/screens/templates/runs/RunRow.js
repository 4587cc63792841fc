import { useTranslation } from 'react-i18next';

import { ListRow, Pill } from '../../../components';
import { useSession } from '../../../hooks';
import { formatDateRange, joinDetails } from '../../../utils';

export function RunRow({ run, ...rowProps }) {
  const { t } = useTranslation();
  const { departmentsById } = useSession();
  const isUnfinished = run.resumeDate !== null;
  return (
    <ListRow
      icon="calendar-sync-outline"
      tone={isUnfinished ? 'warning' : 'info'}
      title={run.template.name}
      titleAccessory={
        isUnfinished && <Pill tone="warning" label={t('templates.runs.unfinished')} />
      }
      subtitle={joinDetails(
        departmentsById[run.departmentId].name,
        formatDateRange(run.fromDate, run.toDate),
        t('units.shifts', { count: run.committedShiftCount }),
      )}
      {...rowProps}
    />
  );
}
