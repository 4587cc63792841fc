import { LinearGradient } from 'expo-linear-gradient';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { opacities, radii, spacing } from '../../constants/theme';

export function Card({ onPress, style, ...viewProps }) {
  const { colors, shadows } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, boxShadow: shadows.card },
    style,
  ];
  if (!onPress) return <View style={cardStyle} {...viewProps} />;
  return (
    <Pressable
      accessibilityRole="button"
      onPress={onPress}
      style={({ pressed }) => [cardStyle, pressed && styles.pressed]}
      {...viewProps}
    />
  );
}

/** A card on the brand gradient. Its content uses the `hero` tone. */
export function HeroCard({ style, children, ...cardProps }) {
  const { colors } = useTheme();
  return (
    <Card style={[styles.hero, style]} {...cardProps}>
      <LinearGradient
        colors={colors.heroGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, padding: spacing.lg, gap: spacing.md },
  hero: { overflow: 'hidden', padding: 18, gap: spacing.xs },
  pressed: { opacity: opacities.pressed },
});
