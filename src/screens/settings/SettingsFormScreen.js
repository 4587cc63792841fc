import { useTranslation } from 'react-i18next';

import { Screen, SubmitFooter, useFormCallable } from '../../components';

/** A screen that sends the values of `form` to the callable `functionName`, and then closes. */
export function SettingsFormScreen({ title, form, functionName, savedMessage, children }) {
  const { t } = useTranslation();
  const submission = useFormCallable(functionName, form, () => savedMessage);

  return (
    <Screen
      title={title}
      footer={
        <SubmitFooter
          mutation={submission}
          label={t('common.save')}
          onPress={form.handleSubmit(submission.mutate)}
        />
      }
    >
      {children}
    </Screen>
  );
}
