import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/useSession';
import { formatDate, formatTimeRange, joinDetails } from '../../utils';
import { ShiftIcon } from '../display/IconTile';
import { Pill, StaffingPill } from '../display/Pill';
import { ListRow } from '../layout/ListRow';

/** A list row with a shift's name, department, date and staffing. It takes ListRow's props. */
export function ShiftRow({ shift, ...rowProps }) {
  const { t } = useTranslation();
  const { departmentsById } = useSession();
  const overlapCount = shift.overlappingMemberIds.length;
  return (
    <ListRow
      left={<ShiftIcon shift={shift} />}
      title={joinDetails(shift.name, departmentsById[shift.departmentId]?.name)}
      subtitle={joinDetails(formatDate(shift.startDate), formatTimeRange(shift))}
      right={
        <>
          {overlapCount > 0 && (
            <Pill
              tone="warning"
              icon="layers"
              label={String(overlapCount)}
              accessibilityLabel={t('shifts.overlapCount', { count: overlapCount })}
            />
          )}
          <StaffingPill
            assignedCount={shift.memberIds.length}
            requiredCount={shift.requiredCount}
          />
        </>
      }
      {...rowProps}
    />
  );
}
