import { useNavigation } from '@react-navigation/native';
import { getShiftMessageParams } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../components';
import { useSession } from '../../hooks';
import { useOpenShifts } from '../../hooks/requests';

/** Renders nothing while the member's Open Shifts screen is empty. */
export function OpenShiftsLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSupervisor } = useSession();
  const { data: shifts, hasMore } = useOpenShifts();
  if (!shifts?.length) return null;

  const count = shifts.length;
  const context = isSupervisor ? 'supervisor' : undefined;
  return (
    <RowGroup>
      <ListRow
        icon="hand-back-right"
        title={t(hasMore ? 'home.openShiftsAtLeast' : 'home.openShifts', { count, context })}
        subtitle={t('home.firstOpenShift', { count, ...getShiftMessageParams(shifts[0]) })}
        onPress={() => navigation.navigate(isSupervisor ? 'OpenShifts' : 'OpenShiftsTab')}
      />
    </RowGroup>
  );
}
