import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { Text } from '../../../components';
import { opacities, radii } from '../../../constants/theme';

// A later sibling wins the hit test, so `top` must not exceed the gap to the chip above.
const HIT_SLOP = { top: 4, bottom: 12, left: 2, right: 2 };

/** A name on a shift card. Without `onPress`, a tap reaches the card. */
export function PersonChip({
  label,
  tone,
  icon,
  hasHandle,
  isOutlined,
  onPress,
  ...pressableProps
}) {
  const { colors, tones } = useTheme();
  const { fill, text, accent } = tones[tone ?? 'neutral'];
  const outlineColor = isOutlined ? colors.outlineVariant : colors.transparent;
  const chipStyle = [
    styles.chip,
    hasHandle && styles.withHandle,
    { backgroundColor: fill, borderColor: tone === 'warning' ? accent : outlineColor },
  ];
  const content = (
    <>
      {hasHandle && (
        <View testID="drag-handle">
          <Icon source="drag-vertical" size={14} color={text} />
        </View>
      )}
      {icon ? (
        <View style={styles.icon}>
          <Icon source={icon} size={14} color={text} />
        </View>
      ) : null}
      <Text variant="labelMedium" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </>
  );

  if (!onPress) {
    return (
      <View accessible accessibilityLabel={pressableProps.accessibilityLabel} style={chipStyle}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      accessibilityRole="button"
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={({ pressed }) => [chipStyle, pressed && styles.pressed]}
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 28,
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: radii.chip,
    paddingHorizontal: 7,
  },
  withHandle: { paddingLeft: 2 },
  icon: { marginRight: 3 },
  label: { flexShrink: 1 },
  pressed: { opacity: opacities.pressed },
});
