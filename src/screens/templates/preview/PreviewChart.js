import { countDays, listDates } from '@rotaline/domain';
import { chunk, keyBy } from 'es-toolkit';
import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconButton, LiveText, NativePicker, Text } from '../../../components';
import { spacing } from '../../../constants/theme';
import { formatDate, formatDateRange, formatDayOfMonth, formatWeekday } from '../../../utils';
import { formatTeamName, getShiftSymbol } from '../labels';
import { ShiftChart, useChartColumnCount } from '../ShiftChart';

const ROW_PAGE_SIZE = 26;

function createColumn(date) {
  return { lines: [formatWeekday(date)[0], formatDayOfMonth(date)], description: formatDate(date) };
}

function createCell(shift) {
  if (!shift) return { text: '', tone: 'neutral' };
  const { name, isExisting, vacancyCount: count } = shift;
  const { text, tone } = getShiftSymbol(shift);
  if (isExisting) {
    const description = t('templates.preview.cellExisting', { name });
    return { text, tone: 'neutral', description };
  }
  if (count === 0) return { text, tone, description: name };
  const description = t('templates.preview.cellVacant', { name, count });
  return { text, tone: 'danger', description, isOutlined: true };
}

function createRow({ key, name, departmentName, shifts }, dates) {
  const shiftsByDate = keyBy(shifts, ({ startDate }) => startDate);
  return {
    key,
    label: name ?? formatTeamName(key),
    detail: departmentName,
    cells: dates.map((date) => createCell(shiftsByDate[date])),
  };
}

/** Every day of the preview, a page of days at a time. */
export function PreviewChart({ preview: { fromDate, toDate, rows, vacancyCount } }) {
  const columnCount = Math.min(useChartColumnCount(), Math.max(7, countDays(fromDate, toDate)));
  const [selectedDate, setSelectedDate] = useState(fromDate);
  const [rowCount, setRowCount] = useState(ROW_PAGE_SIZE);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const pages = chunk(listDates(fromDate, toDate), columnCount);
  const pageIndex = Math.max(
    0,
    pages.findIndex((page) => page.includes(selectedDate)),
  );
  const dates = pages[pageIndex];
  const hasExistingShifts = rows.some(({ shifts }) => shifts.some((shift) => shift.isExisting));

  function renderPageButton(page, icon, label) {
    return (
      <IconButton
        icon={icon}
        label={label}
        disabled={!page}
        onPress={() => setSelectedDate(page[0])}
      />
    );
  }

  return (
    <Card>
      <View style={styles.header}>
        <LiveText variant="titleMedium" style={styles.title}>
          {formatDateRange(dates[0], dates[dates.length - 1])}
        </LiveText>
        {pages.length > 1 && (
          <View style={styles.pager}>
            {pages.length > 4 && (
              <IconButton
                icon="calendar-search"
                label={t('templates.preview.goToDate')}
                onPress={() => setIsPickerOpen(true)}
              />
            )}
            {renderPageButton(pages[pageIndex - 1], 'chevron-left', t('templates.preview.earlier'))}
            {renderPageButton(pages[pageIndex + 1], 'chevron-right', t('templates.preview.later'))}
          </View>
        )}
      </View>
      <ShiftChart
        columnCount={columnCount}
        columns={dates.map(createColumn)}
        rows={rows.slice(0, rowCount).map((row) => createRow(row, dates))}
      />
      {rows.length > rowCount && (
        <Button
          variant="text"
          label={t('templates.preview.showMoreRows', { count: rows.length - rowCount })}
          onPress={() => setRowCount(rowCount + ROW_PAGE_SIZE)}
        />
      )}
      {hasExistingShifts && (
        <Text variant="bodySmall" isMuted>
          {t('templates.preview.existingKey')}
        </Text>
      )}
      {vacancyCount > 0 && (
        <Text variant="bodySmall" isMuted>
          {t('templates.preview.vacancyKey')}
        </Text>
      )}
      {isPickerOpen && (
        <NativePicker
          mode="date"
          title={t('templates.preview.goToDate')}
          value={dates[0]}
          minDate={fromDate}
          maxDate={toDate}
          onSelect={setSelectedDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  pager: { flexDirection: 'row', marginVertical: -spacing.sm, marginRight: -spacing.sm },
});
