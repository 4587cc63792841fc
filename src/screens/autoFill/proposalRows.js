import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { Avatar, ListRow, Notice, Pill, StaffingPill, Text } from '../../components';
import { RULE_ICONS, ShiftRow } from '../../components/shifts';
import { spacing } from '../../constants/theme';
import { useSession } from '../../hooks';
import { joinDetails } from '../../utils';

const REASON_ICONS = { ...RULE_ICONS, overtime: 'clock-plus-outline', excluded: 'swap-horizontal' };

function ProposedShiftRow({ shift, assignedCount, children }) {
  return (
    <ShiftRow
      shift={shift}
      right={<StaffingPill assignedCount={assignedCount} requiredCount={shift.requiredCount} />}
    >
      {children}
    </ShiftRow>
  );
}

export function FilledShiftRow({ shift, assignedCount }) {
  const { t } = useTranslation();
  const { offerCount, requiredCount } = shift;
  return (
    <ProposedShiftRow shift={shift} assignedCount={assignedCount}>
      {offerCount > 0 && assignedCount >= requiredCount && (
        <Notice
          icon="hand-back-right-outline"
          message={t('autoFill.offers', { count: offerCount })}
        />
      )}
    </ProposedShiftRow>
  );
}

export function SuggestionRow({ suggestion, member, onToggle }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isDropped, isOutsideAvailability, weeklyHours, overtimeHours } = suggestion;
  const { name, distinctName, contractHoursWeek } = member;
  const subtitle = isDropped
    ? t('autoFill.dropped')
    : t('autoFill.workload', { weeklyHours, contractHoursWeek });
  const overtimeText = overtimeHours > 0 && t('autoFill.addedOvertime', { overtimeHours });
  const availabilityText = isOutsideAvailability && t('rules.availability.short');

  return (
    <ListRow
      left={<Avatar name={name} tone={isDropped ? 'neutral' : undefined} />}
      title={distinctName}
      titleAccessory={
        <>
          {overtimeText && <Pill tone="late" label={overtimeText} />}
          {availabilityText && <Pill tone="warning" label={availabilityText} />}
        </>
      }
      subtitle={subtitle}
      right={
        <Icon
          source={isDropped ? 'checkbox-blank-outline' : 'checkbox-marked'}
          size={24}
          color={isDropped ? colors.onSurfaceVariant : colors.primary}
        />
      }
      accessibilityRole="checkbox"
      accessibilityLabel={distinctName}
      accessibilityHint={joinDetails(subtitle, overtimeText, availabilityText)}
      aria-checked={!isDropped}
      style={styles.suggestion}
      onPress={() => onToggle(suggestion.id)}
    />
  );
}

function ReasonLine({ icon, text }) {
  const { colors } = useTheme();
  return (
    <View style={styles.reason}>
      <Icon source={icon} size={18} color={colors.onSurfaceVariant} />
      <Text style={styles.reasonText}>{text}</Text>
    </View>
  );
}

export function UnfilledShiftRow({ shift, vacancyCount, reasons }) {
  const { t } = useTranslation();
  const { constraints } = useSession();
  const { requiredCount, requiredSkills } = shift;
  return (
    <ProposedShiftRow shift={shift} assignedCount={requiredCount - vacancyCount}>
      {reasons.length === 0 && (
        <ReasonLine icon="account-off-outline" text={t('autoFill.reasons.nobodyElse')} />
      )}
      {reasons.map(({ name, memberCount: count }) => (
        <ReasonLine
          key={name}
          icon={REASON_ICONS[name]}
          text={t(`autoFill.reasons.${name}`, { ...constraints, count, requiredSkills })}
        />
      ))}
    </ProposedShiftRow>
  );
}

const styles = StyleSheet.create({
  suggestion: { paddingVertical: spacing.sm },
  reason: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  reasonText: { flex: 1 },
});
