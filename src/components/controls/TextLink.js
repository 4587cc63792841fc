import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { opacities, spacing } from '../../constants/theme';
import { Text } from '../display/Text';
import { useIsDisabled } from './useIsDisabled';

/** A button with no padding, which aligns with the text around it. */
export function TextLink({ label, tone, requiresNetwork, onPress, style, ...pressableProps }) {
  const { colors, tones } = useTheme();
  const isDisabled = useIsDisabled({ requiresNetwork });
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={label}
      disabled={isDisabled}
      hitSlop={spacing.md}
      onPress={() => onPress()}
      style={({ pressed }) => [pressed && styles.pressed, isDisabled && styles.disabled, style]}
      {...pressableProps}
    >
      <Text
        variant="labelLarge"
        isBold={Boolean(tone)}
        style={{ color: tone ? tones[tone].text : colors.link }}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
