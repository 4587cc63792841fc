import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { HeroCard, Logo } from '../../components';

/** Continues the native splash screen while the session loads. */
export function LaunchScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <HeroCard testID="launch-screen" style={styles.screen}>
      <StatusBar style="light" />
      <Logo size={96} />
      <ActivityIndicator
        color={colors.onHero}
        accessibilityLabel={t('common.loading')}
        style={styles.spinner}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 0 },
  spinner: { position: 'absolute', bottom: '25%' },
});
