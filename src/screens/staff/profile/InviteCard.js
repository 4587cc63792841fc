import { getInviteExpiry, getInviteStatus, getLocalDate } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Columns, ErrorNotice, ListRow } from '../../../components';
import { useCallable, useNow, useSession } from '../../../hooks';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { showSnackbar } from '../../../stores/snackbarStore';

const STATUS_ICONS = {
  noEmail: { icon: 'email-off-outline', tone: 'neutral' },
  notInvited: { icon: 'email-plus-outline', tone: 'neutral' },
  invited: { icon: 'email-fast-outline', tone: 'info' },
  expired: { icon: 'email-alert-outline', tone: 'warning' },
};

function InviteActions({ member }) {
  const { t } = useTranslation();
  const { id: memberId, name, email, invitedAt } = member;
  const resend = useCallable('resendInvite', {
    onSuccess: () => showSnackbar(t('staff.invite.sent', { email })),
  });
  const withdrawal = useCallable('withdrawInvite', {
    onSuccess: () => showSnackbar(t('staff.invite.withdrawn')),
  });

  function resendInvite() {
    withdrawal.reset();
    resend.mutate({ memberId });
  }

  async function withdrawInvite() {
    const isConfirmed = await requestConfirmation({
      title: t('staff.invite.withdrawTitle'),
      message: t('staff.invite.withdrawMessage', { name }),
      confirmLabel: t('staff.invite.withdraw'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    resend.reset();
    withdrawal.mutate({ memberId });
  }

  return (
    <>
      <ErrorNotice error={resend.error ?? withdrawal.error} />
      <Columns minColumnWidth={120}>
        {invitedAt !== null && (
          <Button
            variant="outlined"
            label={t('staff.invite.withdraw')}
            isBusy={withdrawal.isPending}
            disabled={resend.isPending}
            requiresNetwork
            onPress={withdrawInvite}
          />
        )}
        <Button
          label={t(invitedAt === null ? 'staff.invite.send' : 'staff.invite.resend')}
          isBusy={resend.isPending}
          disabled={withdrawal.isPending}
          requiresNetwork
          onPress={resendInvite}
        />
      </Columns>
    </>
  );
}

/** The invitation of a member who has not signed in, with a manager's actions on it. */
export function InviteCard({ member, onEdit }) {
  const { t } = useTranslation();
  const { isManager, timeZone } = useSession();
  const inviteStatus = getInviteStatus(member, useNow());
  const expiryDate = member.invitedAt && getLocalDate(getInviteExpiry(member), timeZone);

  return (
    <Card>
      <ListRow
        {...STATUS_ICONS[inviteStatus]}
        title={t(`staff.inviteStatuses.${inviteStatus}`)}
        subtitle={t(`staff.invite.descriptions.${inviteStatus}`, { expiryDate })}
        style={styles.row}
      />
      {isManager && member.email !== null && <InviteActions member={member} />}
      {isManager && member.email === null && (
        <Button
          variant="tonal"
          label={t('staff.invite.addEmail')}
          requiresNetwork
          onPress={onEdit}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: 0 },
});
