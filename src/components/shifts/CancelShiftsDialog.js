import { useTranslation } from 'react-i18next';

import { BULK_CALL_TIMEOUT_MS } from '../../constants/timeouts';
import { useCallableQuery } from '../../hooks/useCallableQuery';
import { Notice } from '../display/Notice';
import { Text } from '../display/Text';
import { CallableDialog } from '../overlays/CallableDialog';
import { NoticePlaceholder } from '../states/queryNotices';

function ShiftCounts({ previewQuery }) {
  const { t } = useTranslation();
  if (previewQuery.error || !previewQuery.data)
    return (
      <NoticePlaceholder
        query={previewQuery}
        unavailableMessage={t('states.unavailableTitle')}
        height={60}
      />
    );

  const { publishedCount, draftCount, memberCount } = previewQuery.data;
  if (publishedCount + draftCount === 0)
    return <Notice tone="success" message={t('shiftCancellation.none')} />;
  const counts = { published: publishedCount, drafts: draftCount, members: memberCount };
  return (
    <Notice tone="danger" icon="calendar-remove">
      {Object.entries(counts)
        .filter(([, count]) => count > 0)
        .map(([key, count]) => (
          <Text key={key} tone="danger">
            {t(`shiftCancellation.${key}`, { count })}
          </Text>
        ))}
    </Notice>
  );
}

/** A `CallableDialog` that is disabled until `previewFunctionName` has counted the affected shifts. */
export function CancelShiftsDialog({ previewFunctionName, previewInput, ...dialogProps }) {
  const previewQuery = useCallableQuery(previewFunctionName, previewInput);
  const { publishedCount = 0, draftCount = 0 } = previewQuery.data ?? {};
  return (
    <CallableDialog
      timeoutMs={BULK_CALL_TIMEOUT_MS}
      isDestructive={publishedCount + draftCount > 0}
      isConfirmDisabled={!previewQuery.data}
      {...dialogProps}
    >
      <ShiftCounts previewQuery={previewQuery} />
    </CallableDialog>
  );
}
