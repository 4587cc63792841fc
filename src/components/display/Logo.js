import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Rect, Svg } from 'react-native-svg';

// Four teams (rows) over four days (columns), working two days on and two off.
const ROTATION = [
  [true, true, false, false],
  [false, true, true, false],
  [false, false, true, true],
  [true, false, false, true],
];

/** The mark in white, for use on the hero gradient. */
export function Logo({ size = 57 }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 57 57">
        {ROTATION.flatMap((row, rowIndex) =>
          row.map((isWorking, columnIndex) => (
            <Rect
              key={`${rowIndex}/${columnIndex}`}
              x={columnIndex * 15}
              y={rowIndex * 15}
              width={12}
              height={12}
              rx={3}
              fill={isWorking ? colors.onHero : colors.onHeroFaint}
            />
          )),
        )}
      </Svg>
    </View>
  );
}
