import { StyleSheet } from 'react-native';
import { Text as PaperText, useTheme } from 'react-native-paper';

// Layouts hold at 200%, which is Android's largest text size. iOS goes up to 357%.
const MAX_FONT_SCALE = 2;

/** Paper's Text, coloured by the name of a `tone` or muted. */
export function Text({
  variant = 'bodyMedium',
  tone,
  isMuted,
  isBold,
  isCentred,
  style,
  ...textProps
}) {
  const { colors, tones } = useTheme();
  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        isMuted && { color: colors.onSurfaceVariant },
        tone && { color: tones[tone].text },
        isBold && styles.bold,
        isCentred && styles.centred,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: '700' },
  centred: { textAlign: 'center' },
});
