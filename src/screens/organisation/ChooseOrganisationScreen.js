import { useTranslation } from 'react-i18next';

import { ListSkeleton, QueryState, Screen } from '../../components';
import { useMemberships } from '../../hooks/organisation/useMemberships';
import { AccountFooter } from './AccountFooter';
import { CreateOrganisationScreen } from './CreateOrganisationScreen';
import { MembershipList } from './MembershipList';

/** Follows a sign-in that opened no organisation, because the user has none or several. */
export function ChooseOrganisationScreen() {
  const { t } = useTranslation();
  const membershipsQuery = useMemberships();
  const accountFooter = <AccountFooter membershipsQuery={membershipsQuery} />;

  if (membershipsQuery.data?.length === 0) {
    return <CreateOrganisationScreen>{accountFooter}</CreateOrganisationScreen>;
  }
  return (
    <Screen title={t(membershipsQuery.data ? 'organisation.chooseTitle' : 'common.appName')}>
      <QueryState query={membershipsQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(memberships) => <MembershipList memberships={memberships} />}
      </QueryState>
      {accountFooter}
    </Screen>
  );
}
