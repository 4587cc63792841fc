import { useNavigation } from '@react-navigation/native';
import { AUTO_FILL_MAX_DAY_COUNT, countDays, getShiftDateRange } from '@rotaline/domain';
import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';

/** Opens Auto-fill on the departments and dates of `shifts`, which are in time order. */
export function AutoFillButton({ shifts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openAutoFill() {
    const shiftsInRange = shifts.filter(
      ({ startDate }) => countDays(shifts[0].startDate, startDate) <= AUTO_FILL_MAX_DAY_COUNT,
    );
    navigation.navigate('AutoFill', {
      departmentIds: uniq(shiftsInRange.map(({ departmentId }) => departmentId)),
      ...getShiftDateRange(shiftsInRange),
    });
  }

  return (
    <Button
      requiresNetwork
      icon="auto-fix"
      label={t('roster.menu.autoFill')}
      onPress={openAutoFill}
    />
  );
}
