import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { ListRow, Text } from '../../components';
import { radii, spacing } from '../../constants/theme';

const DEFAULT_APPEARANCE = { icon: 'bell-outline', tone: 'neutral' };

const APPEARANCES = [
  { icon: 'alarm', tone: 'early', types: ['shiftReminder'] },
  { icon: 'calendar-plus', tone: 'info', types: ['shiftAssigned', 'shiftsAssigned'] },
  { icon: 'calendar-check', tone: 'info', types: ['shiftPublished', 'shiftsPublished'] },
  {
    icon: 'calendar-edit',
    tone: 'warning',
    types: ['shiftChanged', 'shiftsChanged', 'shiftMoved'],
  },
  { icon: 'calendar-minus', tone: 'warning', types: ['shiftUnassigned', 'shiftsUnassigned'] },
  { icon: 'calendar-remove', tone: 'danger', types: ['shiftCancelled', 'shiftsCancelled'] },
  { icon: 'hand-back-right', tone: 'info', types: ['openShift'] },
  { icon: 'inbox-arrow-down', tone: 'late', types: ['requestReceived'] },
  { icon: 'account-switch', tone: 'late', types: ['coverAsked', 'coverAccepted'] },
  {
    icon: 'check-circle',
    tone: 'success',
    types: ['requestApproved', 'coverApproved', 'absenceRecorded'],
  },
  { icon: 'close-circle', tone: 'danger', types: ['requestDeclined', 'coverDeclined'] },
  {
    icon: 'cancel',
    tone: 'neutral',
    types: ['requestCancelled', 'requestClosed', 'leaveCancelled'],
  },
];

export function NotificationRow({ notification, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { type, title, body, time, readAt } = notification;
  const { icon, tone } =
    APPEARANCES.find(({ types }) => types.includes(type)) ?? DEFAULT_APPEARANCE;
  const isUnread = readAt === null;

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={body}
      accessibilityLabel={t(isUnread ? 'notifications.unreadLabel' : 'notifications.readLabel', {
        title,
        body,
        time,
      })}
      onPress={onPress}
      right={
        <View style={styles.status}>
          <Text
            variant="bodySmall"
            isMuted={!isUnread}
            isBold={isUnread}
            style={isUnread && { color: colors.link }}
          >
            {time}
          </Text>
          {isUnread && <View style={[styles.dot, { backgroundColor: colors.primary }]} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: 'flex-start', alignItems: 'flex-end', gap: spacing.sm, paddingTop: 2 },
  dot: { width: 10, height: 10, borderRadius: radii.round },
});
