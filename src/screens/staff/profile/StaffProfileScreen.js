import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, Notice, ReadOnlyNote, RowGroup, Screen } from '../../../components';
import { useMember, useSession } from '../../../hooks';
import { useUpcomingShifts } from '../../../hooks/staff/useUpcomingShifts';
import { MemberQueryState } from '../MemberQueryState';
import { AvailabilitySection } from './AvailabilitySection';
import { InviteCard } from './InviteCard';
import { ProfileDetails } from './ProfileDetails';
import { ProfileHeader } from './ProfileHeader';
import { RemoveMemberDialog } from './RemoveMemberDialog';
import { UpcomingShiftsSection } from './UpcomingShiftsSection';

function ManagerActions({ member, navigation }) {
  const { t } = useTranslation();
  const [isRemoving, setIsRemoving] = useState(false);
  const { data: upcomingShifts = [] } = useUpcomingShifts(member);
  // An interrupted removal leaves shifts behind, and running it again opens them.
  const isRemovable = member.status !== 'removed' || upcomingShifts.length > 0;

  return (
    <>
      <RowGroup>
        <ListRow
          icon="history"
          title={t('staff.profile.history')}
          onPress={() => navigation.push('AuditLog', { memberId: member.id })}
        />
        {isRemovable && (
          <ListRow
            icon="account-remove-outline"
            tone="danger"
            title={t('staff.removal.action')}
            titleTone="danger"
            right={null}
            requiresNetwork
            onPress={() => setIsRemoving(true)}
          />
        )}
      </RowGroup>
      {isRemoving && (
        <RemoveMemberDialog
          member={member}
          onRemoved={() => {
            setIsRemoving(false);
            navigation.goBack();
          }}
          onDismiss={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}

export function StaffProfileScreen({ navigation, route }) {
  const { t } = useTranslation();
  const session = useSession();
  const { memberId } = route.params;
  const query = useMember(memberId);
  const isEditable = session.isManager && Boolean(query.data) && query.data.status !== 'removed';
  const openEditor = () => navigation.navigate('StaffEdit', { memberId });

  return (
    <Screen
      title={t(memberId === session.member.id ? 'staff.profile.ownTitle' : 'staff.profile.title')}
      headerRight={
        isEditable && (
          <IconButton
            icon="pencil-outline"
            label={t('staff.edit.title')}
            requiresNetwork
            onPress={openEditor}
          />
        )
      }
      isRefreshing={query.isRefreshing}
    >
      <MemberQueryState query={query}>
        {(member) => (
          <>
            <ProfileHeader member={member} />
            {!session.isManager && <ReadOnlyNote message={t('staff.profile.readOnly')} />}
            {member.status === 'removed' && (
              <Notice
                tone="danger"
                icon="account-off-outline"
                message={t('staff.removal.notice')}
              />
            )}
            {member.status === 'invited' && <InviteCard member={member} onEdit={openEditor} />}
            <ProfileDetails member={member} />
            <UpcomingShiftsSection member={member} />
            {member.status !== 'removed' && (
              <AvailabilitySection memberId={memberId} isEditable={isEditable} />
            )}
            {session.isManager && <ManagerActions member={member} navigation={navigation} />}
          </>
        )}
      </MemberQueryState>
    </Screen>
  );
}
