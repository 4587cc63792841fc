import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon, Portal, useTheme } from 'react-native-paper';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '../../../components';
import { radii, spacing } from '../../../constants/theme';
import { useMemberSchedule } from '../../../hooks/roster/useMemberSchedule';
import { useDragStore } from '../../../stores/dragStore';

// Above and beside the finger, which would otherwise hide the name.
const POINTER_OFFSET = { x: -72, y: -56 };

function FloatingChip({ member, date, pointer }) {
  const { colors, shadows } = useTheme();
  const [chipWidth, setChipWidth] = useState(0);
  const maxX = useWindowDimensions().width - chipWidth;
  // Starts loading the schedule before the finger reaches a card.
  useMemberSchedule(member.id, date);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clamp(pointer.get().x + POINTER_OFFSET.x, 0, maxX) },
      { translateY: pointer.get().y + POINTER_OFFSET.y },
      { rotate: '-3deg' },
    ],
  }));

  return (
    <Animated.View
      onLayout={(event) => setChipWidth(event.nativeEvent.layout.width)}
      style={[
        styles.chip,
        { backgroundColor: colors.primary, boxShadow: shadows.raised },
        positionStyle,
      ]}
    >
      <Icon source="drag-vertical" size={16} color={colors.onPrimary} />
      <Text
        variant="labelLarge"
        isBold
        numberOfLines={1}
        style={[styles.name, { color: colors.onPrimary }]}
      >
        {member.name}
      </Text>
    </Animated.View>
  );
}

/** The chip that follows the finger during a drag in the week of `date`. */
export function DraggedChip({ date, pointer }) {
  const item = useDragStore((state) => state.item);
  if (!item) return null;
  return (
    <Portal>
      <FloatingChip member={item.member} date={date} pointer={pointer} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  chip: {
    position: 'absolute',
    top: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.chip,
    padding: spacing.sm,
    paddingRight: spacing.md,
    pointerEvents: 'none',
  },
  name: { maxWidth: 140 },
});
