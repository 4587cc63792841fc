import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Screen, useDiscardGuard } from '../../components';
import { useCallable } from '../../hooks';
import { showSnackbar } from '../../stores/snackbarStore';

/** A screen that sends the values of `form` to the callable `callableName`, and then closes. */
export function SettingsFormScreen({ title, form, callableName, savedMessage, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const disableGuard = useDiscardGuard(isDirty);
  const { mutate, isPending, error } = useCallable(callableName);

  function closeForm() {
    disableGuard();
    navigation.goBack();
    showSnackbar(savedMessage);
  }

  const submitForm = form.handleSubmit((values) => mutate(values, { onSuccess: closeForm }));

  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('common.save')}
            isBusy={isPending}
            requiresNetwork
            onPress={submitForm}
          />
        </>
      }
    >
      {children}
    </Screen>
  );
}
