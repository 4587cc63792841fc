import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

import { radii, sizes } from '../../constants/theme';
import { resolveConfirmation, useConfirmationStore } from '../../stores/confirmationStore';
import { hideSnackbar, useSnackbarStore } from '../../stores/snackbarStore';
import { ConfirmDialog } from './ConfirmDialog';

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 8_000;

function CurrentSnackbar() {
  const { t } = useTranslation();
  const { snackbar, sequenceNumber } = useSnackbarStore();
  if (!snackbar) return null;
  return (
    <Snackbar
      key={sequenceNumber}
      visible
      action={snackbar.action}
      duration={snackbar.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
      onDismiss={hideSnackbar}
      onIconPress={snackbar.action && hideSnackbar}
      iconAccessibilityLabel={t('common.dismiss')}
      testID="snackbar"
      wrapperStyle={styles.snackbarWrapper}
      style={styles.snackbar}
    >
      {snackbar.message}
    </Snackbar>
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
  return (
    <>
      <Portal.Host>
        {children}
        <CurrentConfirmation />
      </Portal.Host>
      <CurrentSnackbar />
    </>
  );
}

const styles = StyleSheet.create({
  // The offset clears the tab bar or a screen's footer.
  snackbarWrapper: { bottom: 72, alignSelf: 'center', maxWidth: sizes.sheetMaxWidth },
  snackbar: { borderRadius: radii.control },
});
