import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { ErrorNotice } from '../display/Notice';
import { Columns } from '../layout/Columns';
import { BottomSheet } from '../overlays/BottomSheet';
import { confirmDiscard } from './useDiscardGuard';

/** A short form on a sheet. While `isDirty`, the backdrop and the back button ask before closing it. */
export function FormSheet({
  submitLabel,
  isDestructive = false,
  isDirty = false,
  isBusy = false,
  isSubmitDisabled = false,
  error,
  onSubmit,
  onDismiss,
  ...sheetProps
}) {
  const { t } = useTranslation();

  async function requestDismissal() {
    if (isBusy) return;
    if (!isDirty || (await confirmDiscard())) onDismiss();
  }

  return (
    <BottomSheet
      onDismiss={requestDismissal}
      footer={
        <>
          <ErrorNotice error={error} />
          <Columns>
            <Button
              variant="outlined"
              label={t('common.cancel')}
              disabled={isBusy}
              onPress={onDismiss}
            />
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={submitLabel ?? t('common.save')}
              isBusy={isBusy}
              disabled={isSubmitDisabled}
              requiresNetwork
              onPress={onSubmit}
            />
          </Columns>
        </>
      }
      {...sheetProps}
    />
  );
}
