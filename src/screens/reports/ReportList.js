import { xor } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NoMatchesState, Notice, RowGroupItem, VirtualList } from '../../components';
import { spacing } from '../../constants/theme';
import { createSearch, joinDetails } from '../../utils';
import { HoursBar } from './HoursBar';
import { HoursTableRow } from './hoursTableRows';
import { listReportItems } from './listReportItems';
import { MainFigures, SecondaryFigures } from './reportFigures';
import { ReportSectionFooter, ReportSectionHeader } from './reportSections';

export function ReportList({ report, searchText, onOpenMember, onRefresh }) {
  const { t } = useTranslation();
  const [expandedSectionNames, setExpandedSectionNames] = useState([]);
  const findRows = useMemo(
    () => createSearch(report.rows, (row) => joinDetails(row.name, row.employeeNumber)),
    [report.rows],
  );
  const items = useMemo(() => {
    const rows = findRows(searchText);
    return searchText && rows.length === 0 ? [] : listReportItems(rows, expandedSectionNames);
  }, [findRows, searchText, expandedSectionNames]);

  function renderContent({ type, section, row, isExpanded }) {
    const openMember = () => onOpenMember(row);
    const toggleSection = () => setExpandedSectionNames((names) => xor(names, [section.name]));
    switch (type) {
      case 'header':
        return (
          <ReportSectionHeader section={section} isExpanded={isExpanded} onToggle={toggleSection} />
        );
      case 'bar':
        return <HoursBar row={row} maxHours={report.rows[0].rosteredHours} onPress={openMember} />;
      case 'tableRow':
        return <HoursTableRow row={row} columnNames={section.columnNames} onPress={openMember} />;
      default:
        return (
          <ReportSectionFooter section={section} isExpanded={isExpanded} onToggle={toggleSection} />
        );
    }
  }

  return (
    <VirtualList
      data={items}
      getItemType={(item) => item.type}
      refreshing={false}
      onRefresh={onRefresh}
      renderItem={({ item, index }) => (
        <View style={item.type === 'header' && index > 0 && styles.laterSection}>
          <RowGroupItem
            isFirst={item.type === 'header'}
            isLast={item.type === 'footer'}
            hasSeparator={false}
          >
            {renderContent(item)}
          </RowGroupItem>
        </View>
      )}
      ListHeaderComponent={
        searchText ? null : (
          <>
            <MainFigures report={report} />
            {report.draftCount > 0 && (
              <Notice message={t('reports.draftsLeftOut', { count: report.draftCount })} />
            )}
          </>
        )
      }
      ListEmptyComponent={<NoMatchesState />}
      ListFooterComponent={searchText ? null : <SecondaryFigures report={report} />}
    />
  );
}

const styles = StyleSheet.create({
  laterSection: { paddingTop: spacing.sm },
});
