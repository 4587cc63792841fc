import { SIGN_IN_EXPIRY_MINUTES, signInCodeSchema } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ErrorNotice,
  Screen,
  TextField,
  useSchemaForm,
} from '../../components';
import { useCallable } from '../../hooks';
import { useTokenCallable } from '../../hooks/auth/useTokenCallable';
import { showSnackbar } from '../../stores/snackbarStore';
import { SlowCallNotice } from './SlowCallNotice';

export function SignInCodeScreen({ route }) {
  const { t } = useTranslation();
  const { email } = route.params;
  const { control, handleSubmit, reset, setValue } = useSchemaForm(signInCodeSchema, {
    email,
    code: '',
  });
  const redeemSignIn = useTokenCallable('redeemSignIn');
  const requestSignIn = useCallable('requestSignIn', {
    onSuccess() {
      reset();
      redeemSignIn.reset();
      showSnackbar(t('auth.code.resent'));
    },
  });
  const submitForm = handleSubmit((input) => {
    if (!redeemSignIn.isPending) redeemSignIn.mutate(input);
  });

  // The iOS number pad has no return key, so a complete code submits itself.
  function changeCode(code) {
    setValue('code', code);
    if (signInCodeSchema.safeParse({ email, code }).success) submitForm();
  }

  return (
    <Screen title={t('auth.title')}>
      <EmptyState
        icon="email-fast-outline"
        title={t('auth.code.title')}
        message={t('auth.code.message', { email, minuteCount: SIGN_IN_EXPIRY_MINUTES })}
      >
        <TextField
          control={control}
          name="code"
          icon="dialpad"
          inputMode="numeric"
          autoComplete="one-time-code"
          enterKeyHint="done"
          onChangeText={changeCode}
          onSubmitEditing={() => submitForm()}
        />
        <ErrorNotice error={redeemSignIn.error} />
        <SlowCallNotice mutation={redeemSignIn} />
        <Button
          label={t('auth.code.submit')}
          isBusy={redeemSignIn.isPending}
          onPress={submitForm}
        />
        <Button
          variant="text"
          label={t('auth.code.resend')}
          isBusy={requestSignIn.isPending}
          onPress={() => requestSignIn.mutate({ email })}
        />
        <ErrorNotice error={requestSignIn.error} />
        <SlowCallNotice mutation={requestSignIn} />
      </EmptyState>
    </Screen>
  );
}
