import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { radii } from '../../constants/theme';

/** A bar filled to `ratio` (0 to 1). It is decorative: adjacent text must state the value. */
export function Meter({ ratio, tone = 'info', height = 4, style }) {
  const { colors, tones } = useTheme();
  const trackColor = tone === 'hero' ? colors.onHeroFaint : colors.outlineVariant;
  const width = `${clamp(ratio, 0, 1) * 100}%`;
  return (
    <View aria-hidden style={[styles.bar, { height, backgroundColor: trackColor }, style]}>
      <View style={[styles.bar, { height, width, backgroundColor: tones[tone].accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.round },
});
