import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useSession } from '../../hooks/useSession';
import { formatDate, formatTimeRange, joinDetails } from '../../utils';
import { ShiftIcon } from '../display/IconTile';
import { Pill } from '../display/Pill';
import { ListRow } from '../layout/ListRow';
import { useIsNarrow } from '../layout/useIsNarrow';
import { ShiftStaffingPill } from './ShiftStaffingPill';

function OverlapPill({ shift }) {
  const { t } = useTranslation();
  const count = shift.overlappingMemberIds.length;
  if (count === 0) return null;

  return (
    <Pill
      tone="warning"
      icon="layers"
      label={String(count)}
      accessibilityLabel={t('shifts.overlapCount', { count })}
    />
  );
}

/** A list row with a shift's name, department, date and staffing. It takes ListRow's props. */
export function ShiftRow({ shift, ...rowProps }) {
  const { departmentsById } = useSession();
  const isNarrow = useIsNarrow();
  const details = [formatDate(shift.startDate), formatTimeRange(shift)];

  return (
    <ListRow
      left={<ShiftIcon shift={shift} />}
      title={joinDetails(shift.name, departmentsById[shift.departmentId]?.name)}
      subtitle={isNarrow ? details.join('\n') : joinDetails(...details)}
      right={
        <View style={[styles.pills, !isNarrow && styles.inlinePills]}>
          <ShiftStaffingPill shift={shift} />
          <OverlapPill shift={shift} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  pills: { alignItems: 'flex-end', gap: spacing.xs },
  inlinePills: { flexDirection: 'row-reverse' },
});
