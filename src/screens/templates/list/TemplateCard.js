import { getPatternCoverage, getPatternStatistics } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { ListRow, Pill, RowGroup, Text } from '../../../components';
import { opacities, spacing } from '../../../constants/theme';
import { joinDetails } from '../../../utils';
import { getEntrySymbol } from '../labels';

// The window width that a day needs, with its share of the margins, to fit a letter.
const MIN_LETTERED_DAY_WIDTH = 13;

function PatternStrip({ pattern }) {
  const { tones } = useTheme();
  const hasLetters = useWindowDimensions().width / pattern.length >= MIN_LETTERED_DAY_WIDTH;
  return pattern.map(getEntrySymbol).map(({ text, tone }, day) => (
    <View key={day} style={[styles.day, { backgroundColor: tones[tone].fill }]}>
      {hasLetters && (
        <Text variant="labelSmall" isBold tone={tone} allowFontScaling={false}>
          {text}
        </Text>
      )}
    </View>
  ));
}

/** A template's name, figures and pattern. `actions` are buttons beside the name. */
export function TemplateCard({ template, actions, onPress }) {
  const { t } = useTranslation();
  const { name, cycleDays, pattern, teamOffsets } = template;
  return (
    <RowGroup>
      <View>
        <ListRow
          title={name}
          accessibilityLabel={name}
          titleAccessory={
            getPatternCoverage(template).covers24x7 && (
              <Pill tone="success" label={t('templates.covers24x7')} />
            )
          }
          subtitle={joinDetails(
            t('templates.cycle', { count: cycleDays }),
            t('templates.teamCount', { count: teamOffsets.length }),
            t('templates.weeklyHours', {
              hours: getPatternStatistics(template).averageWeeklyHours,
            }),
          )}
          actions={actions}
          onPress={onPress}
        />
        <Pressable
          aria-hidden
          onPress={onPress}
          style={({ pressed }) => [styles.strip, pressed && styles.pressed]}
        >
          <PatternStrip pattern={pattern} />
        </Pressable>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 2, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  pressed: { opacity: opacities.pressed },
  day: { flex: 1, height: 26, borderRadius: 5, alignItems: 'center', justifyContent: 'center' },
});
