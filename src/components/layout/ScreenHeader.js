import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';

export function ScreenHeader({ title, subtitle, onBack, left, right }) {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.bar}>
        <View style={styles.actions}>
          {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
          {left}
        </View>
        <Text
          variant="titleLarge"
          accessibilityRole="header"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={[styles.actions, styles.rightActions]}>{right}</View>
      </View>
      {subtitle ? (
        <Text isMuted style={styles.subtitle}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: 6 },
  actions: { flexDirection: 'row', flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget },
  rightActions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, textAlign: 'center' },
  subtitle: {
    marginTop: -spacing.sm,
    pointerEvents: 'none',
    textAlign: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
