import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button, EmptyState, ErrorNotice, ListRow, Notice, Pill, RowGroup } from '../../components';
import { useOpenOrganisation } from '../../hooks/auth/useOpenOrganisation';
import { useIdentity } from '../../hooks/useIdentity';

function MembershipRow({ membership, isCurrent, openOrganisation }) {
  const { t } = useTranslation();
  const { orgId, organisationName, appRole, status } = membership;
  const role = t(`values.appRole.${appRole}`);

  function renderStatus() {
    if (openOrganisation.isPending && openOrganisation.variables.orgId === orgId) {
      return <ActivityIndicator accessibilityLabel={t('common.loading')} />;
    }
    if (isCurrent) return <Pill tone="success" icon="check" label={t('organisation.current')} />;
    return status === 'invited' ? <Pill tone="info" label={t('organisation.join')} /> : undefined;
  }

  return (
    <ListRow
      icon={status === 'invited' ? 'email-open-outline' : 'factory'}
      title={organisationName}
      subtitle={status === 'invited' ? t('organisation.invitedAs', { role }) : role}
      right={renderStatus()}
      disabled={openOrganisation.isPending}
      requiresNetwork={!isCurrent}
      onPress={isCurrent ? undefined : () => openOrganisation.mutate({ orgId })}
    />
  );
}

export function MembershipList({ memberships }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { identity } = useIdentity();
  const openOrganisation = useOpenOrganisation();
  const [expiredInvites, validMemberships] = partition(
    memberships,
    ({ status }) => status === 'expired',
  );
  const ExpiredInvite = memberships.length === 1 ? EmptyState : Notice;

  return (
    <>
      <ErrorNotice error={openOrganisation.error} />
      {validMemberships.length > 0 && (
        <RowGroup>
          {validMemberships.map((membership) => (
            <MembershipRow
              key={membership.orgId}
              membership={membership}
              isCurrent={membership.orgId === identity.orgId}
              openOrganisation={openOrganisation}
            />
          ))}
        </RowGroup>
      )}
      {expiredInvites.map(({ orgId, organisationName }) => (
        <ExpiredInvite
          key={orgId}
          tone="warning"
          icon="email-alert-outline"
          title={t('organisation.expiredTitle')}
          message={t('organisation.expiredMessage', { organisationName })}
        />
      ))}
      <Button
        variant="outlined"
        icon="plus"
        label={t('organisation.createAnother')}
        requiresNetwork
        onPress={() => navigation.navigate('CreateOrganisation')}
      />
    </>
  );
}
