import { SIGN_IN_EXPIRY_MINUTES } from '@rotaline/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Button, Card, EmptyState, ErrorState, Screen, Text } from '../../components';
import { spacing } from '../../constants/theme';
import { useTokenCallable } from '../../hooks/auth/useTokenCallable';
import { SlowCallNotice } from './SlowCallNotice';

function ProgressCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card style={styles.progress}>
      <ActivityIndicator size="large" color={colors.primary} />
      <Text variant="titleMedium" isCentred>
        {t('auth.link.signingIn')}
      </Text>
    </Card>
  );
}

export function SignInLinkScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { token } = route.params;
  const redeemSignIn = useTokenCallable('redeemSignIn');
  const { mutate: redeemToken, error } = redeemSignIn;
  const isExpired = error?.code === 'linkExpired' || error?.code === 'invalidInput';

  useEffect(() => redeemToken({ token }), [redeemToken, token]);

  return (
    <Screen title={t('auth.title')}>
      {!error && <ProgressCard />}
      <SlowCallNotice mutation={redeemSignIn} />
      {isExpired && (
        <EmptyState
          icon="link-variant-off"
          tone="warning"
          title={t('errors.linkExpired')}
          message={t('auth.link.expiredMessage', { minuteCount: SIGN_IN_EXPIRY_MINUTES })}
        >
          <Button label={t('auth.link.requestNew')} onPress={() => navigation.popTo('SignIn')} />
        </EmptyState>
      )}
      {error && !isExpired && (
        <ErrorState
          title={t('auth.link.failedTitle')}
          error={error}
          onRetry={() => redeemToken({ token })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: 2 * spacing.xl },
});
