import { compareShiftsByStart, getShiftKind } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { radii, spacing } from '../../constants/theme';
import { Text } from '../display/Text';
import { describeViolation } from './describeViolation';

function TimelineSegment({ tone, label }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.segment, { backgroundColor: tones[tone].fill }]}>
      <Text variant="labelMedium" tone={tone} isBold isCentred>
        {label}
      </Text>
    </View>
  );
}

function RestTimeline({ violation }) {
  const { t } = useTranslation();
  const [earlierShift, laterShift] = [violation.shift, violation.conflictingShift].sort(
    compareShiftsByStart,
  );
  return (
    <View style={styles.timeline}>
      <TimelineSegment
        tone={getShiftKind(earlierShift)}
        label={t('rules.minRestHours.earlierShift', earlierShift)}
      />
      <TimelineSegment tone="danger" label={t('rules.minRestHours.gap', violation)} />
      <TimelineSegment
        tone={getShiftKind(laterShift)}
        label={t('rules.minRestHours.laterShift', laterShift)}
      />
    </View>
  );
}

/** Explains one violation from a `rulesViolated` error. */
export function ViolationCard({ violation }) {
  const { colors } = useTheme();
  const { title, detail } = describeViolation(violation);
  return (
    <View style={[styles.card, { borderColor: colors.outlineVariant }]}>
      <Text variant="titleSmall" tone={violation.severity === 'warning' ? 'warning' : undefined}>
        {title}
      </Text>
      <Text isMuted>{detail}</Text>
      {violation.ruleName === 'minRestHours' && <RestTimeline violation={violation} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.control, padding: spacing.md },
  timeline: { flexDirection: 'row', gap: 2, marginTop: spacing.sm },
  segment: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
