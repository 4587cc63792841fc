import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, useTheme } from 'react-native-paper';

import { radii, spacing } from '../../constants/theme';
import { Button } from '../controls/Button';
import { ErrorNotice } from '../display/Notice';
import { Text } from '../display/Text';
import { Columns } from '../layout/Columns';
import { Overlay, OverlayTitle } from './Overlay';
import { useOverlayBounds } from './useOverlayBounds';

/** A question with two answers. A confirmation that needs typing belongs in a `BottomSheet`. */
export function ConfirmDialog({
  isVisible = true,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  isConfirmDisabled = false,
  requiresNetwork = true,
  error,
  onConfirm,
  onDismiss,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bounds = useOverlayBounds({
    maxWidth: 420,
    horizontalMargin: spacing.lg,
    verticalMargin: 44,
  });
  if (!isVisible) return null;

  return (
    <Overlay>
      <Dialog
        visible
        dismissable={!isBusy}
        // VoiceOver's escape gesture ignores `dismissable`.
        onDismiss={isBusy ? undefined : onDismiss}
        testID="confirm-dialog"
        style={[styles.dialog, bounds, { backgroundColor: colors.surface }]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <OverlayTitle variant="titleLarge">{title}</OverlayTitle>
          {message ? (
            <Text variant="bodyLarge" isMuted>
              {message}
            </Text>
          ) : null}
          {children}
          <ErrorNotice error={error} />
          <Columns minColumnWidth={124} style={styles.actions}>
            <Button
              variant="outlined"
              label={cancelLabel ?? t('common.cancel')}
              disabled={isBusy}
              onPress={onDismiss}
            />
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              isBusy={isBusy}
              disabled={isConfirmDisabled}
              requiresNetwork={requiresNetwork}
              onPress={onConfirm}
            />
          </Columns>
        </ScrollView>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    borderRadius: radii.sheet,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  actions: { marginTop: spacing.sm },
});
