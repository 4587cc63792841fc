import { isWholeWeekCycle } from '@rotaline/domain';
import { chunk, range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';

import { Text } from '../../../components';
import { radii, spacing } from '../../../constants/theme';
import { getEntrySymbol } from '../labels';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3, isCentred: true };

function DayButton({ entry, onPress }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { text, tone } = getEntrySymbol(entry);
  const number = entry.day + 1;
  const name = entry.off ? t('templates.editor.off') : entry.name;
  return (
    <TouchableRipple
      borderless
      accessibilityRole="button"
      accessibilityLabel={t('templates.editor.dayLabel', { number, name })}
      hitSlop={spacing.xs / 2}
      onPress={onPress}
      style={[styles.day, { backgroundColor: tones[tone].fill }]}
    >
      <View>
        <Text variant="labelSmall" tone={tone} {...TEXT_PROPS}>
          {number}
        </Text>
        <Text variant="labelLarge" isBold tone={tone} {...TEXT_PROPS}>
          {entry.off ? name : text}
        </Text>
      </View>
    </TouchableRipple>
  );
}

function GridRow({ columnCount, renderColumn, ...viewProps }) {
  return (
    <View style={styles.row} {...viewProps}>
      {range(columnCount).map((columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {renderColumn(columnIndex)}
        </View>
      ))}
    </View>
  );
}

/** The days of the cycle as buttons. A cycle of whole weeks is laid out under its weekdays. */
export function PatternGrid({ pattern, onPressDay }) {
  const { t } = useTranslation();
  const cycleDays = pattern.length;
  const hasWeekdays = isWholeWeekCycle({ cycleDays });
  const columnCount = !hasWeekdays && cycleDays % 8 === 0 ? 8 : 7;
  return (
    <View style={styles.grid}>
      {hasWeekdays && (
        <GridRow
          aria-hidden
          columnCount={columnCount}
          renderColumn={(weekday) => (
            <Text variant="labelSmall" isMuted {...TEXT_PROPS}>
              {t(`common.shortWeekdays.${weekday}`)}
            </Text>
          )}
        />
      )}
      {chunk(pattern, columnCount).map((entries) => (
        <GridRow
          key={entries[0].day}
          columnCount={columnCount}
          renderColumn={(index) =>
            entries[index] && (
              <DayButton entry={entries[index]} onPress={() => onPressDay(entries[index])} />
            )
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  column: { flex: 1 },
  day: { minHeight: 50, borderRadius: radii.chip, justifyContent: 'center' },
});
