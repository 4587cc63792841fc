import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { getErrorMessage } from '../../i18n/errors';
import { Button } from '../controls/Button';
import { IconTile } from '../display/IconTile';
import { Text } from '../display/Text';
import { Card } from '../layout/Card';

/** `children` are the next actions. `isPlain` omits the card, for use on a card or a sheet. */
export function EmptyState({ icon, tone, title, message, isPlain = false, style, children }) {
  const Container = isPlain ? View : Card;
  return (
    <Container style={[styles.container, style]}>
      <IconTile icon={icon} tone={tone} size={isPlain ? 64 : 96} isRound />
      <Text variant={isPlain ? 'titleMedium' : 'titleLarge'} accessibilityRole="header" isCentred>
        {title}
      </Text>
      {message ? (
        <Text isMuted isCentred>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Container>
  );
}

export function NoMatchesState(stateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t('states.noMatchesTitle')}
      message={t('states.noMatchesMessage')}
      {...stateProps}
    />
  );
}

export function UnavailableState(stateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="neutral"
      title={t('states.unavailableTitle')}
      message={t('states.unavailableMessage')}
      {...stateProps}
    />
  );
}

// The same input would be refused again.
const PERMANENT_ERROR_CODES = ['tooManyVacancies'];

export function ErrorState({ error, onRetry, ...stateProps }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('states.errorTitle')}
      message={getErrorMessage(error)}
      {...stateProps}
    >
      {!PERMANENT_ERROR_CODES.includes(error?.code) && (
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
  actions: { width: '100%', maxWidth: 360, gap: 10 },
});
