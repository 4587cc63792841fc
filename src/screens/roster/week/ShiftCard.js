import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { ShiftIcon, StaffingPill, Text, useIsNarrow } from '../../../components';
import { opacities, radii, spacing } from '../../../constants/theme';
import { formatTimeRange, joinDetails } from '../../../utils';
import { DropVerdict } from '../drag/DropVerdict';
import { CardPeople } from './CardPeople';

function CardHeader({ shift, departmentName, isClosed, onPress }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const staffing = { assignedCount: shift.memberIds.length, requiredCount: shift.requiredCount };
  const details = joinDetails(
    formatTimeRange(shift),
    shift.status === 'draft' && t('values.status.draft'),
    shift.isOpen && t('shifts.open'),
  );

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={t('roster.card.label', {
        name: shift.name,
        startDate: shift.startDate,
        departmentName,
      })}
      aria-valuetext={joinDetails(details, t('common.staffingCount', staffing))}
      onPress={onPress}
      style={({ pressed }) => [styles.header, pressed && styles.pressed]}
    >
      {!isNarrow && <ShiftIcon shift={shift} size={28} />}
      <View style={styles.fill}>
        <View style={styles.titleLine}>
          {isNarrow && <ShiftIcon shift={shift} size={22} />}
          <Text variant="titleSmall" numberOfLines={1} style={styles.fill}>
            {shift.name}
          </Text>
          <StaffingPill {...staffing} {...(isClosed && { tone: 'neutral' })} style={styles.count} />
        </View>
        <Text variant="bodySmall" isMuted style={styles.details}>
          {details}
        </Text>
      </View>
    </Pressable>
  );
}

/** Memoised: every prop keeps its identity until this shift changes. */
export const ShiftCard = memo(function ShiftCard({
  shift,
  departmentName,
  isEditable,
  isClosed,
  ownMemberId,
  actions,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const frameStyle =
    shift.status === 'draft'
      ? { borderColor: colors.outline, borderStyle: 'dashed' }
      : { borderColor: colors.outlineVariant, backgroundColor: colors.surface };

  function openShift() {
    actions.openShift(shift);
  }

  return (
    <View
      testID={`shift-card-${shift.id}`}
      onLayout={(event) => actions.setCardHeight(shift.id, event.nativeEvent.layout.height)}
    >
      {/* Not accessible itself, so that a screen reader reaches the header and each chip. */}
      <Pressable
        accessible={false}
        importantForAccessibility="no"
        onPress={openShift}
        style={[styles.card, frameStyle]}
      >
        <CardHeader
          shift={shift}
          departmentName={departmentName}
          isClosed={isClosed}
          onPress={openShift}
        />
        {shift.memberIds.length === 0 ? (
          <Text variant="bodySmall" isMuted style={styles.vacant}>
            {t('shifts.nobody')}
          </Text>
        ) : (
          <CardPeople
            shift={shift}
            ownMemberId={ownMemberId}
            isEditable={isEditable}
            onPressPerson={actions.selectPerson}
          />
        )}
      </Pressable>
      <DropVerdict shift={shift} isEditable={isEditable} />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: 6, borderWidth: 1, borderRadius: radii.control, padding: 7 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
  count: { paddingHorizontal: 6, paddingVertical: 2 },
  details: { fontSize: 12, lineHeight: 16 },
  vacant: { paddingVertical: 5, paddingLeft: spacing.xs },
  pressed: { opacity: opacities.pressed },
});
