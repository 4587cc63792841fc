import { canEditDepartment } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useSession } from '../../../hooks';
import { GUTTER_WIDTH } from './gridLayout';

/** The column titles, pinned above the grid. Chevrons show that more columns lie to that side. */
export function DepartmentHeader({ columns, offsetX, hasPreviousColumn, hasNextColumn }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { member, isSupervisor } = useSession();
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -offsetX.get() }] }));

  function renderTitle({ department, title, style }) {
    const isLocked = isSupervisor && !canEditDepartment(member, department.id);
    return (
      <View key={department.id} style={[styles.column, style]}>
        <Text
          variant="titleSmall"
          accessibilityRole="header"
          accessibilityLabel={isLocked ? t('roster.readOnly.column', { name: title }) : title}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        {isLocked && <Icon source="lock-outline" size={14} color={colors.onSurfaceVariant} />}
      </View>
    );
  }

  return (
    <View style={[styles.header, { borderColor: colors.outlineVariant }]}>
      <View style={styles.gutter}>
        {hasPreviousColumn && (
          <Icon source="chevron-double-left" size={16} color={colors.onSurfaceVariant} />
        )}
      </View>
      <View style={styles.viewport}>
        <Animated.View style={[styles.titles, scrollStyle]}>
          {columns.map(renderTitle)}
        </Animated.View>
      </View>
      {hasNextColumn && (
        <View style={styles.nextMarker}>
          <Icon source="chevron-double-right" size={16} color={colors.onSurfaceVariant} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  gutter: { width: GUTTER_WIDTH, alignItems: 'center' },
  viewport: { flex: 1, overflow: 'hidden' },
  titles: { flexDirection: 'row' },
  column: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.xl },
  title: { flexShrink: 1 },
  nextMarker: { position: 'absolute', right: spacing.sm },
});
