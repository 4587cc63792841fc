import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Pill, SectionHeader, Text } from '../../components';
import { spacing } from '../../constants/theme';
import { HoursTableHeader } from './hoursTableRows';
import { COLLAPSED_ROW_COUNT } from './listReportItems';

export function ReportSectionHeader({ section, isExpanded, onToggle }) {
  const { t } = useTranslation();
  const { name, rowType, columnNames, rows } = section;

  return (
    <View style={styles.header}>
      <SectionHeader
        title={t(`reports.sections.${name}.title`)}
        actionLabel={isExpanded && t('reports.collapse')}
        onAction={onToggle}
        right={rowType === 'bar' && <Pill tone="late" label={t('reports.overtimeLegend')} />}
      />
      {rows.length === 0 && <Text isMuted>{t(`reports.sections.${name}.empty`)}</Text>}
      {rows.length > 0 && columnNames && <HoursTableHeader columnNames={columnNames} />}
    </View>
  );
}

export function ReportSectionFooter({ section, isExpanded, onToggle }) {
  const { t } = useTranslation();
  const rowCount = section.rows.length;
  return (
    <View style={styles.footer}>
      {rowCount > COLLAPSED_ROW_COUNT && (
        <Button
          variant="text"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={isExpanded ? t('reports.showFewer') : t('reports.showAll', { count: rowCount })}
          accessibilityHint={t(`reports.sections.${section.name}.title`)}
          onPress={onToggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xs },
  footer: { minHeight: spacing.md },
});
