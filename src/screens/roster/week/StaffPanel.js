import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import Animated, { SlideInRight } from 'react-native-reanimated';

import {
  FilterChip,
  IconButton,
  Meter,
  QueryState,
  SearchField,
  Skeleton,
  SkeletonBlock,
  Text,
  VirtualList,
} from '../../../components';
import { motion, opacities, radii, sizes, spacing } from '../../../constants/theme';
import { useStaffHours } from '../../../hooks/roster/useStaffHours';
import { createSearch } from '../../../utils';
import { DragSource } from '../drag/DragSource';
import { DRAGGABLE_PRESS_PROPS } from '../drag/longPress';

function StaffRow({ row: { member, displayName, hours }, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { contractHoursWeek } = member;
  const hoursText = t('roster.staff.hours', { hours, contractHoursWeek });

  return (
    <DragSource gestureTestId={`drag-staff-${member.id}`} getItem={() => ({ member })}>
      <Pressable
        {...DRAGGABLE_PRESS_PROPS}
        accessibilityRole="button"
        accessibilityLabel={`${displayName}, ${hoursText}`}
        accessibilityHint={t('roster.staff.rowHint')}
        onPress={() => onPress({ member })}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <Icon source="drag-vertical" size={18} color={colors.onSurfaceVariant} />
        <View style={styles.fill}>
          <Text variant="titleSmall" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="bodySmall" isMuted>
            {hoursText}
          </Text>
          <Meter
            ratio={hours / Math.max(1, contractHoursWeek)}
            tone={hours > contractHoursWeek ? 'late' : 'info'}
          />
        </View>
      </Pressable>
    </DragSource>
  );
}

function StaffRows({ rows, searchText, onPressPerson }) {
  const { t } = useTranslation();
  const findRows = useMemo(
    () => createSearch(rows, ({ member }) => [member.name, ...member.skillTags].join(' ')),
    [rows],
  );
  return (
    <VirtualList
      data={findRows(searchText)}
      renderItem={({ item }) => <StaffRow row={item} onPress={onPressPerson} />}
      ListEmptyComponent={
        <Text variant="bodySmall" isMuted style={styles.emptyText}>
          {t(searchText ? 'states.noMatchesTitle' : 'roster.staff.empty')}
        </Text>
      }
      contentContainerStyle={styles.list}
    />
  );
}

/** The side list from which people are dragged onto shifts, with their hours in the week of `date`. */
export function StaffPanel({ width, date, departmentIds, onPressPerson, onClose }) {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const [searchText, setSearchText] = useState('');
  const [selectedScope, setSelectedScope] = useState(null);
  const scope = selectedScope ?? 'onRoster';
  const staffQuery = useStaffHours({
    date,
    departmentIds: scope === 'onRoster' ? departmentIds : undefined,
  });
  // In a new organisation, the first people often have no department yet.
  if (selectedScope === null && staffQuery.data?.length === 0) setSelectedScope('everyone');

  return (
    <Animated.View
      entering={SlideInRight.duration(motion.durationMs)}
      style={[styles.panel, { width, backgroundColor: colors.surface, boxShadow: shadows.raised }]}
    >
      <View style={styles.header}>
        <Text variant="titleMedium" accessibilityRole="header" style={styles.fill}>
          {t('roster.staff.title')}
        </Text>
        {onClose && (
          <IconButton icon="close" size={20} label={t('common.close')} onPress={onClose} />
        )}
      </View>
      <View style={styles.controls}>
        <SearchField onSearch={setSearchText} />
        <FilterChip
          label={t('roster.staff.scope')}
          options={['onRoster', 'everyone'].map((value) => ({
            value,
            label: t(`roster.staff.${value}`),
          }))}
          value={scope}
          onChange={setSelectedScope}
        />
      </View>
      <QueryState
        query={staffQuery}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={180} />
          </Skeleton>
        }
      >
        {(rows) => <StaffRows rows={rows} searchText={searchText} onPressPerson={onPressPerson} />}
      </QueryState>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { borderTopLeftRadius: radii.card },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
  },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  fill: { flex: 1 },
  list: { paddingBottom: sizes.fabClearance },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
  pressed: { opacity: opacities.pressed },
  emptyText: { padding: spacing.md },
});
