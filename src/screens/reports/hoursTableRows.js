import { formatReportHours } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';
import { spacing } from '../../constants/theme';
import { formatList } from '../../utils';
import { formatReportDuration } from './hourFormats';
import { ReportRow } from './ReportRow';

function Cell(textProps) {
  return <Text numberOfLines={1} adjustsFontSizeToFit style={styles.cell} {...textProps} />;
}

/** Hidden from screen readers, because each row's label names its columns. */
export function HoursTableHeader({ columnNames }) {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.header}>
      <Text variant="bodySmall" isMuted style={styles.name}>
        {t('reports.columns.person')}
      </Text>
      {columnNames.map((columnName) => (
        <Cell key={columnName} variant="bodySmall" isMuted>
          {t(`reports.columns.${columnName}`)}
        </Cell>
      ))}
    </View>
  );
}

export function HoursTableRow({ row, columnNames, onPress }) {
  const { t } = useTranslation();
  const cellLabels = columnNames.map(
    (columnName) =>
      `${t(`reports.columns.${columnName}`)} ${formatReportDuration(row[columnName])}`,
  );
  return (
    <ReportRow accessibilityLabel={`${row.name}: ${formatList(cellLabels)}`} onPress={onPress}>
      <Text style={styles.name}>{row.name}</Text>
      {columnNames.map((columnName) => (
        <Cell key={columnName} isBold={columnName === 'overtimeHours'}>
          {formatReportHours(row[columnName])}
        </Cell>
      ))}
    </ReportRow>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.sm },
  name: { flex: 1 },
  cell: { width: '19%', minWidth: 54, textAlign: 'right' },
});
