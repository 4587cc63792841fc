import { getShiftKind } from '@rotaline/domain';
import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

const SHIFT_KIND_ICONS = {
  early: 'weather-sunset-up',
  day: 'white-balance-sunny',
  late: 'weather-sunset-down',
  night: 'weather-night',
};

export function IconTile({ icon, tone = 'info', size = 40, isRound = false }) {
  const { fill, text } = useTheme().tones[tone];
  const borderRadius = size * (isRound ? 0.5 : 0.3);
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: fill }]}
    >
      <Icon source={icon} size={Math.max(16, Math.round(size / 2))} color={text} />
    </View>
  );
}

/** `shift` needs only `startTime` and `endTime`. */
export function ShiftIcon({ shift, size }) {
  const kind = getShiftKind(shift);
  return <IconTile icon={SHIFT_KIND_ICONS[kind]} tone={kind} size={size} />;
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
