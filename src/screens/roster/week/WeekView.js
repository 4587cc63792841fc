import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DragContext } from '../drag/DragContext';
import { DraggedChip } from '../drag/DraggedChip';
import { useColumnSnap } from '../drag/useColumnSnap';
import { useRosterDrag } from '../drag/useRosterDrag';
import { findShiftAt, getColumnLayout } from './gridLayout';
import { PersonSheets } from './PersonSheets';
import { StaffPanel } from './StaffPanel';
import { useGridScroll } from './useGridScroll';
import { useRowHeights } from './useRowHeights';
import { WeekGrid } from './WeekGrid';

export const MAX_STAFF_PANEL_WIDTH = 220;
const STAFF_PANEL_WIDTH_RATIO = 0.42;

/** The week's grid and staff list, with the two ways to move a person: by dragging and by taps. */
export function WeekView({
  days,
  departments,
  editableDepartmentIds,
  selection,
  isStaffVisible,
  onCloseStaff,
  onMove,
}) {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const scroll = useGridScroll();
  const viewportRef = useRef(null);
  const { rowHeights, setRowHeight } = useRowHeights(selection, scroll);
  const [cardHeights] = useState(() => new Map());
  const [selectedItem, setSelectedItem] = useState(null);

  const panelWidth = isStaffVisible
    ? Math.min(MAX_STAFF_PANEL_WIDTH, Math.round(width * STAFF_PANEL_WIDTH_RATIO))
    : 0;
  const gridWidth = width - insets.left - insets.right - panelWidth;
  const layout = {
    days,
    departments,
    rowHeights,
    cardHeights,
    ...getColumnLayout({ gridWidth, columnCount: departments.length, fontScale }),
  };
  const isEditable = (shift) => editableDepartmentIds.includes(shift.departmentId);

  const drag = useRosterDrag({
    scroll,
    viewportRef,
    findShift: (point) => findShiftAt(layout, point),
    onDrop: (move) => isEditable(move.toShift) && onMove(move),
  });
  useColumnSnap(scroll, layout.columnWidth);
  const actions = useMemo(
    () => ({
      openShift: (shift) => navigation.navigate('ShiftDetail', { shiftId: shift.id }),
      createShift: (defaults) => navigation.navigate('ShiftEdit', defaults),
      selectPerson: setSelectedItem,
      setCardHeight: (shiftId, height) => cardHeights.set(shiftId, height),
    }),
    [navigation, cardHeights],
  );

  return (
    <DragContext value={drag}>
      <View style={styles.view}>
        <WeekGrid
          layout={layout}
          scroll={scroll}
          viewportRef={viewportRef}
          editableDepartmentIds={editableDepartmentIds}
          actions={actions}
          onRowLayout={setRowHeight}
        />
        {isStaffVisible && (
          <StaffPanel
            width={panelWidth}
            date={selection.date}
            departmentIds={editableDepartmentIds}
            onPressPerson={setSelectedItem}
            onClose={onCloseStaff}
          />
        )}
      </View>
      <DraggedChip date={selection.date} pointer={drag.pointer} />
      <PersonSheets
        item={selectedItem}
        date={selection.date}
        shifts={days.flatMap((day) => day.shifts).filter(isEditable)}
        onMove={onMove}
        onDismiss={() => setSelectedItem(null)}
      />
    </DragContext>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, flexDirection: 'row' },
});
