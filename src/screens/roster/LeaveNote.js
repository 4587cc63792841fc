import { uniqBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { Text } from '../../components';
import { spacing } from '../../constants/theme';
import { useSession } from '../../hooks';
import { getShortName } from '../../utils';

/** Names the people in `leave`. A worker's `leave` is their own. */
export function LeaveNote({ leave }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isSupervisor } = useSession();
  if (leave.length === 0) return null;

  const names = uniqBy(leave, (request) => request.memberId).map((request) =>
    getShortName(request.memberName),
  );
  return (
    <View style={styles.note}>
      <Icon source="account-off-outline" size={16} color={colors.onSurfaceVariant} />
      <Text variant="labelMedium" isMuted style={styles.text}>
        {isSupervisor ? t('roster.leave.others', { names }) : t('roster.leave.own')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.xs },
  text: { flex: 1 },
});
