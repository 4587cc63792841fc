import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PressableCardHeading, ShiftIcon } from '../../components';
import { useSession, useToday } from '../../hooks';
import { formatRelativeDate, formatTimeRange, joinDetails } from '../../utils';

/** "Early · Assembly" over "Today 06:00–14:00 · needs Forklift". It opens the shift. */
export function ShiftHeading({ shift, pill }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { departmentsById } = useSession();
  const today = useToday();
  return (
    <PressableCardHeading
      left={<ShiftIcon shift={shift} />}
      title={joinDetails(shift.name, departmentsById[shift.departmentId]?.name)}
      subtitle={joinDetails(
        `${formatRelativeDate(shift.startDate, today)} ${formatTimeRange(shift)}`,
        shift.requiredSkills.length > 0 && t('findCover.needs', { skills: shift.requiredSkills }),
      )}
      pill={pill}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    />
  );
}
