import { useNavigation } from '@react-navigation/native';
import { submitRequestSchema } from '@rotaline/domain';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Screen, useDiscardGuard, useSchemaForm } from '../../../components';
import { useCallable, useServices } from '../../../hooks';
import { showSnackbar } from '../../../stores/snackbarStore';

/** Returns a form for `submitRequest`. Its `requestId` is fixed, so sending it again is harmless. */
export function useRequestForm(defaultValues) {
  const { createId } = useServices();
  const [requestId] = useState(createId);
  return useSchemaForm(submitRequestSchema, { requestId, reason: '', ...defaultValues });
}

/** The screen around a `useRequestForm` form: it sends the request, and goes back when that succeeds. */
export function RequestFormFrame({
  title,
  form: { control, handleSubmit },
  canSubmit = true,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });
  const disableGuard = useDiscardGuard(isDirty);
  const submission = useCallable('submitRequest', {
    onSuccess: () => showSnackbar(t('requests.form.sent')),
  });

  function closeForm() {
    disableGuard();
    navigation.goBack();
  }

  const footer = canSubmit && (
    <>
      <ErrorNotice error={submission.error} />
      <Button
        requiresNetwork
        label={t('requests.form.send')}
        isBusy={submission.isPending}
        onPress={handleSubmit((values) => submission.mutate(values, { onSuccess: closeForm }))}
      />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      {children}
    </Screen>
  );
}
