import { useTranslation } from 'react-i18next';

import {
  ConfirmDialog,
  ErrorNotice,
  Notice,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../../components';
import { useCallableQuery } from '../../hooks';

function ShiftCounts({ preview }) {
  const { t } = useTranslation();
  if (preview.error)
    return (
      <ErrorNotice error={preview.error} actionLabel={t('common.retry')} onAction={preview.retry} />
    );
  if (preview.isUnavailable)
    return (
      <Notice tone="neutral" icon="cloud-off-outline" message={t('states.unavailableTitle')} />
    );
  if (!preview.data)
    return (
      <Skeleton>
        <SkeletonBlock height={60} />
      </Skeleton>
    );

  const { publishedCount, draftCount, memberCount } = preview.data;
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

/** A confirmation that is disabled until the callable `previewName` has counted the affected shifts. */
export function CancelShiftsDialog({ previewName, previewInput, ...dialogProps }) {
  // `gcTime: 0` prevents a reopened dialog from showing the previous counts.
  const preview = useCallableQuery(previewName, previewInput, { gcTime: 0 });
  const { publishedCount = 0, draftCount = 0 } = preview.data ?? {};
  return (
    <ConfirmDialog
      isDestructive={publishedCount + draftCount > 0}
      isConfirmDisabled={!preview.data}
      {...dialogProps}
    >
      <ShiftCounts preview={preview} />
    </ConfirmDialog>
  );
}
