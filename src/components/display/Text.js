import { StyleSheet } from 'react-native';
import { Text as PaperText, useTheme } from 'react-native-paper';

import { MAX_FONT_SCALE } from '../../constants/theme';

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
