import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Portal, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FONT_SCALE, radii, sizes } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useIsScreenReaderEnabled } from '../../hooks/useIsScreenReaderEnabled';
import { resolveConfirmation, useConfirmationStore } from '../../stores/confirmationStore';
import { hideSnackbar, useSnackbarStore } from '../../stores/snackbarStore';
import { Announcement } from '../display/Announcement';
import { ConfirmDialog } from './ConfirmDialog';
import { AccessibilityLayer } from './Overlay';

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 8_000;

function CurrentSnackbar() {
  const { t } = useTranslation();
  const { snackbar, sequenceNumber } = useSnackbarStore();
  const insets = useSafeAreaInsets();
  // Reaching the action with a screen reader takes a swipe per control on the screen.
  const actionDurationMs = useIsScreenReaderEnabled() ? Infinity : ACTION_DURATION_MS;
  if (!snackbar) return null;
  return (
    <KeyboardStickyView
      key={sequenceNumber}
      offset={{ opened: insets.bottom }}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <Announcement message={snackbar.message} />
      <Snackbar
        visible
        action={snackbar.action}
        duration={snackbar.action ? actionDurationMs : MESSAGE_DURATION_MS}
        onDismiss={hideSnackbar}
        onIconPress={snackbar.action && hideSnackbar}
        iconAccessibilityLabel={t('common.dismiss')}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        accessibilityLiveRegion="none"
        testID="snackbar"
        wrapperStyle={styles.snackbarWrapper}
        style={styles.snackbar}
      >
        {snackbar.message}
      </Snackbar>
    </KeyboardStickyView>
  );
}

function CurrentConfirmation() {
  const confirmation = useConfirmationStore((state) => state.confirmation);
  useEffect(() => () => resolveConfirmation(false), []);

  if (!confirmation) return null;
  return (
    <ConfirmDialog
      {...confirmation.dialogProps}
      onConfirm={() => resolveConfirmation(true)}
      onDismiss={() => resolveConfirmation(false)}
    />
  );
}

/** Sheets and dialogs render here, so they can read only the contexts that enclose this host. */
export function OverlayHost({ children }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <>
      <Portal.Host>
        <AccessibilityLayer>{children}</AccessibilityLayer>
        <CurrentConfirmation />
      </Portal.Host>
      <CurrentSnackbar />
      {isOffline && <Announcement message={t('states.offline')} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The offset clears the tab bar or a screen's footer.
  snackbarWrapper: { bottom: 72, alignSelf: 'center', maxWidth: sizes.sheetMaxWidth },
  snackbar: { borderRadius: radii.control },
});
