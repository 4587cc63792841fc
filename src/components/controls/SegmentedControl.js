import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { opacities, radii, spacing } from '../../constants/theme';
import { Text } from '../display/Text';

const SEGMENT_HIT_SLOP = { top: 6, bottom: 6 };
// VoiceOver has no trait for the role `tab`.
const SEGMENT_ROLE = Platform.select({ ios: 'button', default: 'tab' });

/** `options` is `[{ value, label }]`. With `isCompact`, segments are as wide as their labels. */
export function SegmentedControl({ options, value, onChange, label, isCompact = false }) {
  const { colors, shadows } = useTheme();
  const selectedStyle = { backgroundColor: colors.surface, boxShadow: shadows.card };
  return (
    <View
      accessibilityRole="tablist"
      accessibilityLabel={label}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            accessibilityRole={SEGMENT_ROLE}
            accessibilityLabel={option.label}
            aria-selected={isSelected}
            hitSlop={SEGMENT_HIT_SLOP}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              !isCompact && styles.equalSegment,
              isSelected && selectedStyle,
              pressed && styles.pressed,
            ]}
          >
            <Text
              variant="labelLarge"
              isCentred
              maxFontSizeMultiplier={1.5}
              style={[
                styles.label,
                { color: isSelected ? colors.primary : colors.onSurfaceVariant },
              ]}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.chip, padding: 2 },
  segment: {
    justifyContent: 'center',
    minHeight: 32,
    borderRadius: radii.chip - 2,
    paddingHorizontal: 10,
  },
  equalSegment: { flex: 1, paddingHorizontal: spacing.xs },
  label: { fontSize: 13 },
  pressed: { opacity: opacities.pressed },
});
