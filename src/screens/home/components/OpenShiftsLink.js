import { useNavigation } from '@react-navigation/native';
import { getShiftMessageParams } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../../components';
import { useOpenShifts } from '../../../hooks/requests';

/** Renders nothing while no open shift matches the worker's skills. */
export function OpenShiftsLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: shifts, hasMore } = useOpenShifts();
  if (!shifts?.length) return null;

  const count = shifts.length;
  return (
    <RowGroup>
      <ListRow
        icon="hand-back-right"
        title={t(hasMore ? 'home.openShiftsAtLeast' : 'home.openShifts', { count })}
        subtitle={t('home.firstOpenShift', { count, ...getShiftMessageParams(shifts[0]) })}
        onPress={() => navigation.navigate('OpenShiftsTab')}
      />
    </RowGroup>
  );
}
