import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  QueryState,
  Screen,
  SubmitFooter,
  useDiscardGuard,
} from '../../components';
import { spacing } from '../../constants/theme';
import { useAutoFillPreview } from '../../hooks/autoFill/useAutoFillPreview';
import { useApplyAutoFill } from '../../hooks/autoFill/useAutoFillRun';
import { AutoFillFilters } from './AutoFillFilters';
import { LastRunNotice } from './LastRunNotice';
import { ProposalList } from './ProposalList';
import { ProposalSkeleton } from './ProposalSkeleton';

export function AutoFillScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { departmentIds, fromDate, toDate } = route.params;
  const [selection, setSelection] = useState({
    departmentIds,
    fromDate,
    toDate,
    allowOvertime: true,
  });
  const { proposalQuery, preview, toggleSuggestion } = useAutoFillPreview(selection);
  const disableGuard = useDiscardGuard(preview?.droppedCount > 0);

  function closeScreen() {
    disableGuard();
    navigation.goBack();
  }

  const { applyAssignments, applyMutation } = useApplyAutoFill({ onApplied: closeScreen });
  const lastRunNotice = applyMutation.isIdle && <LastRunNotice />;
  const hasDepartments = selection.departmentIds.length > 0;

  return (
    <Screen
      title={t('autoFill.title')}
      isScrollable={!hasDepartments}
      isRefreshing={proposalQuery.isRefreshing}
      toolbar={
        <AutoFillFilters
          selection={selection}
          onChange={(fields) => setSelection({ ...selection, ...fields })}
        />
      }
      footer={
        preview?.filledShifts.length > 0 && (
          <SubmitFooter
            mutation={applyMutation}
            icon="auto-fix"
            label={t('autoFill.submit', { count: preview.assignments.length })}
            disabled={preview.assignments.length === 0 || proposalQuery.isRefreshing}
            onPress={() =>
              applyAssignments({
                assignments: preview.assignments,
                allowOvertime: selection.allowOvertime,
              })
            }
          />
        )
      }
    >
      {hasDepartments ? (
        <QueryState
          query={proposalQuery}
          skeleton={<ProposalSkeleton />}
          isEmpty={proposalQuery.data?.shifts.length === 0}
          empty={
            <View style={styles.empty}>
              {lastRunNotice}
              <EmptyState
                icon="calendar-check-outline"
                tone="success"
                title={t('autoFill.empty.title')}
                message={t('autoFill.empty.message')}
              >
                <Button
                  label={t('autoFill.empty.action')}
                  variant="outlined"
                  onPress={closeScreen}
                />
              </EmptyState>
            </View>
          }
        >
          {({ members }) => (
            <ProposalList
              header={lastRunNotice}
              preview={preview}
              members={members}
              onToggle={toggleSuggestion}
            />
          )}
        </QueryState>
      ) : (
        <EmptyState
          icon="factory"
          title={t('autoFill.noDepartments.title')}
          message={t('autoFill.noDepartments.message')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: { gap: spacing.md },
});
