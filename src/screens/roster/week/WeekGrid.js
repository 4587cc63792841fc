import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated from 'react-native-reanimated';

import { sizes } from '../../../constants/theme';
import { DayGutter } from './DayGutter';
import { DepartmentHeader } from './DepartmentHeader';
import { GUTTER_WIDTH } from './gridLayout';
import { RosterCell } from './RosterCell';
import { useMountedColumns } from './useMountedColumns';

/** Days as rows and departments as columns, under a pinned header and beside a pinned day gutter. */
export function WeekGrid({
  layout,
  scroll,
  viewportRef,
  editableDepartmentIds,
  actions,
  onRowLayout,
}) {
  const { colors } = useTheme();
  const { days, departments, columnWidth, visibleCount, rowHeights } = layout;
  const { offsetX, verticalRef, horizontalRef, handleVerticalScroll, handleHorizontalScroll } =
    scroll;
  const { columns, ...scrollMarkers } = useMountedColumns({
    departments,
    columnWidth,
    visibleCount,
    offsetX,
  });
  const rowStyle = { width: columnWidth * departments.length, borderColor: colors.outlineVariant };

  function renderRow(day) {
    return (
      <View
        key={day.date}
        testID={`roster-row-${day.date}`}
        onLayout={(event) => onRowLayout(day.date, event.nativeEvent.layout.height)}
        style={[styles.row, rowStyle]}
      >
        {columns.map(({ department, style }) => (
          <RosterCell
            key={department.id}
            day={day}
            department={department}
            isEditable={editableDepartmentIds.includes(department.id)}
            actions={actions}
            style={style}
          />
        ))}
      </View>
    );
  }

  return (
    <View style={styles.fill}>
      <DepartmentHeader columns={columns} offsetX={offsetX} {...scrollMarkers} />
      <View style={styles.fill}>
        <View ref={viewportRef} collapsable={false} style={styles.viewport} />
        <Animated.ScrollView
          ref={verticalRef}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          onScroll={handleVerticalScroll}
          contentContainerStyle={styles.content}
        >
          <DayGutter days={days} rowHeights={rowHeights} offsetY={scroll.offsetY} />
          <Animated.ScrollView
            ref={horizontalRef}
            horizontal
            snapToInterval={columnWidth}
            decelerationRate="fast"
            bounces={false}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            onScroll={handleHorizontalScroll}
          >
            <View>{days.map(renderRow)}</View>
          </Animated.ScrollView>
        </Animated.ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewport: { ...StyleSheet.absoluteFill, left: GUTTER_WIDTH },
  content: { flexDirection: 'row', paddingBottom: sizes.fabClearance },
  row: { flexDirection: 'row', minHeight: 57, borderBottomWidth: StyleSheet.hairlineWidth },
});
