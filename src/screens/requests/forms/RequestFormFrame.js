import { useTranslation } from 'react-i18next';

import { Screen, SubmitFooter, useFormCallable } from '../../../components';

/** The screen around a `useRequestForm` form: it sends the request, and goes back when that succeeds. */
export function RequestFormFrame({ title, form, canSubmit = true, children }) {
  const { t } = useTranslation();
  const submission = useFormCallable('submitRequest', form, () => t('requests.form.sent'));

  const footer = canSubmit && (
    <SubmitFooter
      mutation={submission}
      label={t('requests.form.send')}
      onPress={form.handleSubmit(submission.mutate)}
    />
  );

  return (
    <Screen title={title} footer={footer}>
      {children}
    </Screen>
  );
}
