import { addDays } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup, SectionHeader, Text } from '../../components';
import { spacing } from '../../constants/theme';
import { formatDateRange } from '../../utils';
import { formatReportDuration } from './hourFormats';
import { LineItemRow } from './LineItemRow';

export function MemberWeek({ week: { weekStartDate, totals, unselectedHours, lineItems } }) {
  const { t } = useTranslation();
  return (
    <View style={styles.week}>
      <SectionHeader
        title={formatDateRange(weekStartDate, addDays(weekStartDate, 6))}
        detail={formatReportDuration(totals.rosteredHours)}
      />
      <RowGroup>
        {lineItems.map((lineItem, index) => (
          <LineItemRow key={index} lineItem={lineItem} />
        ))}
      </RowGroup>
      {unselectedHours > 0 && (
        <Text variant="bodySmall" isMuted>
          {t('reports.member.unselectedHours', { duration: formatReportDuration(unselectedHours) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { gap: spacing.md },
});
