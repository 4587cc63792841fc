import { requestSignInSchema } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Button,
  ErrorNotice,
  HeroCard,
  Logo,
  Notice,
  Screen,
  Text,
  TextField,
  useSchemaForm,
} from '../../components';
import { radii, sizes, spacing } from '../../constants/theme';
import { useCallable, useServices } from '../../hooks';
import { useSignInLink } from '../../hooks/auth/useSignInLink';
import { useIdentity } from '../../hooks/useIdentity';
import { SlowCallNotice } from './SlowCallNotice';

const HERO_HEIGHT_RATIO = 0.35;

function SignInHero() {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <HeroCard style={[styles.hero, { minHeight: height * HERO_HEIGHT_RATIO }]}>
      <Logo />
      <Text variant="displaySmall" tone="hero" maxFontSizeMultiplier={1.3} style={styles.appName}>
        {t('common.appName')}
      </Text>
      <Text variant="bodyLarge" tone="hero">
        {t('auth.tagline')}
      </Text>
    </HeroCard>
  );
}

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { SignInFooter } = useServices();
  const { signOutReason } = useIdentity();
  const { control, handleSubmit, setValue } = useSchemaForm(requestSignInSchema, { email: '' });
  const requestSignIn = useCallable('requestSignIn', {
    onSuccess: (_result, { email }) => navigation.navigate('SignInCode', { email }),
  });
  const submitForm = handleSubmit((input) => {
    if (!requestSignIn.isPending) requestSignIn.mutate(input);
  });

  useSignInLink(({ token, email }) => {
    if (token) navigation.navigate('SignInLink', { token });
    else if (email) setValue('email', email);
  });

  return (
    <Screen>
      <View style={styles.column}>
        <SignInHero />
        <View style={styles.form}>
          {signOutReason && <Notice message={t(`auth.signOutReasons.${signOutReason}`)} />}
          <Text variant="headlineSmall" accessibilityRole="header">
            {t('auth.title')}
          </Text>
          <Text isMuted>{t('auth.introduction')}</Text>
          <TextField
            control={control}
            name="email"
            icon="email-outline"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={() => submitForm()}
          />
          <ErrorNotice error={requestSignIn.error} />
          <SlowCallNotice mutation={requestSignIn} />
          <Button
            label={t('auth.sendLink')}
            isBusy={requestSignIn.isPending}
            onPress={submitForm}
          />
          <Text variant="bodySmall" isMuted isCentred>
            {t('auth.inviteHint')}
          </Text>
          {SignInFooter && <SignInFooter />}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: sizes.sheetMaxWidth, alignSelf: 'center', gap: spacing.xl },
  hero: { justifyContent: 'flex-end', padding: spacing.xl, borderRadius: radii.sheet },
  appName: { marginTop: spacing.sm },
  form: { gap: spacing.md, paddingHorizontal: spacing.sm },
});
