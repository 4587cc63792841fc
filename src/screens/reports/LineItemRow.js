import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, Pill, ShiftIcon, Text } from '../../components';
import { useSession } from '../../hooks';
import { formatDate, formatTimeRange, joinDetails } from '../../utils';
import { formatReportDuration } from './hourFormats';

const PILL_TONES = { overtimeHours: 'late', holidayHours: 'early', absenceHours: 'warning' };

/** One shift or overtime claim of a member's report. */
export function LineItemRow({ lineItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { departmentsById } = useSession();
  const { date, departmentId, shift, rosteredHours } = lineItem;
  const pills = Object.entries(PILL_TONES)
    .filter(([fieldName]) => lineItem[fieldName] > 0)
    .map(([fieldName, tone]) => (
      <Pill
        key={fieldName}
        tone={tone}
        label={t(`reports.member.${fieldName}`, {
          duration: formatReportDuration(lineItem[fieldName]),
        })}
      />
    ));
  const rowProps = { title: formatDate(date), titleAccessory: pills };
  const departmentName = departmentsById[departmentId].name;

  if (!shift) {
    return (
      <ListRow
        {...rowProps}
        left={<IconTile icon="clock-plus-outline" tone="late" />}
        subtitle={joinDetails(t('reports.member.claim'), departmentName)}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      left={<ShiftIcon shift={shift} />}
      subtitle={joinDetails(
        shift.name,
        formatTimeRange(shift),
        departmentName,
        shift.breakMinutes > 0 && t('reports.member.unpaidBreak', { minutes: shift.breakMinutes }),
      )}
      right={
        rosteredHours > 0 && <Text variant="labelLarge">{formatReportDuration(rosteredHours)}</Text>
      }
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    />
  );
}
