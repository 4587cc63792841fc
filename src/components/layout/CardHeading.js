import { Pressable, StyleSheet, View } from 'react-native';

import { opacities, spacing } from '../../constants/theme';
import { Text } from '../display/Text';

/** The first row of a card. `pill` wraps under a long title, so that the title keeps its width. */
export function CardHeading({ left, title, subtitle, pill }) {
  return (
    <View style={styles.heading}>
      {left}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="titleMedium" style={styles.title}>
            {title}
          </Text>
          {pill}
        </View>
        <Text variant="bodySmall" isMuted>
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

export function PressableCardHeading({ onPress, ...headingProps }) {
  return (
    <Pressable
      accessibilityRole="button"
      hitSlop={spacing.sm}
      onPress={onPress}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <CardHeading {...headingProps} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
    marginBottom: 2,
  },
  title: { flexShrink: 1, lineHeight: 21 },
  pressed: { opacity: opacities.pressed },
});
