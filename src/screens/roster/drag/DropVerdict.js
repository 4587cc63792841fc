import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Pill } from '../../../components';
import { radii } from '../../../constants/theme';
import { useMemberSchedule } from '../../../hooks/roster/useMemberSchedule';
import { useDragStore } from '../../../stores/dragStore';
import { describeMoveVerdict } from '../describeMoveVerdict';

function VerdictOverlay({ shift, item, isEditable }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const scheduleQuery = useMemberSchedule(item.member.id, shift.startDate);
  const verdict = isEditable
    ? describeMoveVerdict(scheduleQuery, shift, item)
    : { tone: 'neutral', icon: 'lock-outline', label: t('roster.verdict.readOnly') };
  const { accent, fill } = tones[verdict.tone];

  return (
    <View style={[styles.overlay, { borderColor: accent }]}>
      <View style={{ backgroundColor: fill }}>
        <Pill {...verdict} style={styles.label} />
      </View>
    </View>
  );
}

/** Says whether the dragged person fits, while they are over the card. It overlays, so nothing moves. */
export function DropVerdict({ shift, isEditable }) {
  const item = useDragStore((state) => (state.targetShiftId === shift.id ? state.item : null));
  return item && <VerdictOverlay shift={shift} item={item} isEditable={isEditable} />;
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    borderWidth: 2,
    borderRadius: radii.control,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  label: { minHeight: 36 },
});
