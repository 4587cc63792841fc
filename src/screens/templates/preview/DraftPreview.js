import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardSkeleton,
  ConfirmDialog,
  ErrorNotice,
  QueryState,
  Screen,
  Text,
  useDiscardGuard,
} from '../../../components';
import { useDraftPreview } from '../../../hooks/templates/useDraftPreview';
import { showSnackbar } from '../../../stores/snackbarStore';
import { RunProgress } from '../runs/RunProgress';
import { PreviewContent } from './PreviewContent';

function CommitFooter({ draftPreview, run, onCommitted }) {
  const { t } = useTranslation();
  const { previewState, choice, isDecided, isCommitting, commitError, commitDrafts } = draftPreview;
  const { newShiftCount, emptiedShiftCount } = previewState.data;
  const isPreviewCurrent = !previewState.isRefreshing && !previewState.error;
  const onlyCompletesRun = newShiftCount === 0 && Boolean(run);
  const needsConfirmation = choice === 'override' && emptiedShiftCount > 0;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const disableGuard = useDiscardGuard(draftPreview.overrides.length > 0 && !isCommitting);

  function createShifts() {
    setIsDialogOpen(false);
    commitDrafts(({ committedShiftCount }) => {
      showSnackbar(t('templates.preview.created', { count: committedShiftCount }));
      disableGuard();
      onCommitted(committedShiftCount);
    });
  }

  return (
    <>
      <ErrorNotice error={commitError} />
      {isCommitting && run !== undefined && (
        <RunProgress
          committedShiftCount={run?.committedShiftCount ?? 0}
          plannedShiftCount={run?.plannedShiftCount ?? newShiftCount}
        />
      )}
      {!isDecided && (
        <Text variant="bodySmall" isMuted isCentred>
          {t('templates.preview.chooseFirst')}
        </Text>
      )}
      <Button
        label={
          onlyCompletesRun
            ? t('templates.runs.finish')
            : t('templates.preview.create', { count: newShiftCount })
        }
        isBusy={isCommitting}
        disabled={!isDecided || !isPreviewCurrent || (newShiftCount === 0 && !onlyCompletesRun)}
        requiresNetwork
        onPress={needsConfirmation ? () => setIsDialogOpen(true) : createShifts}
      />
      <ConfirmDialog
        isVisible={isDialogOpen}
        title={t('templates.preview.emptiedTitle', { count: emptiedShiftCount })}
        message={t('templates.preview.emptiedConfirmation')}
        confirmLabel={t('templates.preview.createAnyway')}
        onConfirm={createShifts}
        onDismiss={() => setIsDialogOpen(false)}
      />
    </>
  );
}

/**
 * The preview that a template run and a week copy share. `run` is the stored run, null before its
 * first commit. A week copy has neither `run` nor `template`.
 */
export function DraftPreview({ subtitle, template, run, onCommitted, ...previewOptions }) {
  const { t } = useTranslation();
  const draftPreview = useDraftPreview(previewOptions);
  const { previewState } = draftPreview;
  return (
    <Screen
      title={t('templates.preview.title')}
      subtitle={subtitle}
      isRefreshing={previewState.isRefreshing}
      footer={
        previewState.data && (
          <CommitFooter draftPreview={draftPreview} run={run} onCommitted={onCommitted} />
        )
      }
    >
      <QueryState query={previewState} skeleton={<CardSkeleton cardCount={3} />}>
        {(preview) => (
          <PreviewContent preview={preview} template={template} draftPreview={draftPreview} />
        )}
      </QueryState>
    </Screen>
  );
}
