import { canRestoreShift, isUnderstaffed } from '@rotaline/domain';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, OptionRow, QueryErrorNotice, SectionHeader } from '../../../components';
import { useOverridePrompt } from '../../../components/shifts';
import { useCallable, useSession } from '../../../hooks';
import { useDisplacedShifts } from '../../../hooks/requests';
import { showErrorSnackbar, showSnackbar } from '../../../stores/snackbarStore';
import { formatDate, formatTimeRange, joinDetails } from '../../../utils';
import { ExpandableRowGroup } from '../ExpandableRowGroup';

/** Offers the shifts that cancelled leave had vacated. Those still understaffed start selected. */
export function RestorableShifts({ request }) {
  const { t } = useTranslation();
  const { member } = useSession();
  const shiftsQuery = useDisplacedShifts(request);
  const restoration = useCallable('restoreLeaveShifts', {
    onSuccess: ({ restoredCount }) =>
      showSnackbar(
        t('requests.restore.done', { memberName: request.memberName, count: restoredCount }),
      ),
  });
  const { runWithOverride, overrideSheet } = useOverridePrompt();
  const [toggledIds, setToggledIds] = useState([]);

  const shifts = shiftsQuery.data?.filter((shift) => canRestoreShift(member, request, shift)) ?? [];
  if (shifts.length === 0) return <QueryErrorNotice query={shiftsQuery} />;

  const isSelected = (shift) => isUnderstaffed(shift) !== toggledIds.includes(shift.id);
  const shiftIds = shifts.filter(isSelected).map(({ id }) => id);
  const restoreShifts = () =>
    runWithOverride((override) =>
      restoration.mutateAsync({ requestId: request.id, shiftIds, override }),
    ).catch(showErrorSnackbar);
  const renderShift = (shift) => (
    <OptionRow
      key={shift.id}
      role="checkbox"
      label={joinDetails(formatDate(shift.startDate), shift.name)}
      description={joinDetails(
        formatTimeRange(shift),
        t(isUnderstaffed(shift) ? 'requests.restore.short' : 'requests.restore.covered'),
      )}
      isChecked={isSelected(shift)}
      onPress={() => setToggledIds(xor(toggledIds, [shift.id]))}
    />
  );

  return (
    <>
      <SectionHeader title={t('requests.restore.title', request)} />
      <ExpandableRowGroup items={shifts} renderRow={renderShift} />
      <Button
        requiresNetwork
        label={t('requests.restore.action', { count: shiftIds.length })}
        disabled={shiftIds.length === 0}
        isBusy={restoration.isPending}
        onPress={restoreShifts}
      />
      {overrideSheet}
    </>
  );
}
