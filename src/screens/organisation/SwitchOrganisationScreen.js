import { useTranslation } from 'react-i18next';

import { ListSkeleton, QueryState, Screen } from '../../components';
import { useMemberships } from '../../hooks/organisation/useMemberships';
import { MembershipList } from './MembershipList';

export function SwitchOrganisationScreen() {
  const { t } = useTranslation();
  const membershipsQuery = useMemberships();
  return (
    <Screen title={t('organisation.switchTitle')}>
      <QueryState query={membershipsQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(memberships) => <MembershipList memberships={memberships} />}
      </QueryState>
    </Screen>
  );
}
