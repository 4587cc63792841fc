import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text, WrapRow } from '../../components';
import { spacing } from '../../constants/theme';
import { useIdentity } from '../../hooks/useIdentity';

/** For a user outside any organisation, who may have expected an invitation or used the wrong address. */
export function AccountFooter({ membershipsQuery }) {
  const { t } = useTranslation();
  const { identity, signOut } = useIdentity();
  return (
    <View style={styles.footer}>
      <Text variant="labelLarge" isCentred>
        {t('organisation.signedInAs', { email: identity.email })}
      </Text>
      <Text variant="bodySmall" isMuted isCentred>
        {t('organisation.inviteHint')}
      </Text>
      <WrapRow style={styles.actions}>
        <Button
          variant="text"
          label={t('organisation.checkInvites')}
          isBusy={membershipsQuery.isRefreshing}
          requiresNetwork
          onPress={membershipsQuery.retry}
        />
        <Button variant="text" label={t('session.signOut')} onPress={signOut} />
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 'auto', paddingTop: spacing.md, gap: spacing.xs },
  actions: { justifyContent: 'center' },
});
