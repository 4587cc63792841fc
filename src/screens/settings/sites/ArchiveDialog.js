import { useTranslation } from 'react-i18next';

import { CancelShiftsDialog } from '../../../components/shifts';
import { showSnackbar } from '../../../stores/snackbarStore';

export function ArchiveDialog({ target, onDismiss }) {
  const { t } = useTranslation();
  const { kind, name, input, departmentIds, functionNames } = target;

  function reportArchiving() {
    onDismiss();
    showSnackbar(t('sites.archived', { name }));
  }

  return (
    <CancelShiftsDialog
      title={t('sites.archiveTitle', { name })}
      message={t(`sites.${kind}.archiveMessage`)}
      previewFunctionName="previewArchive"
      previewInput={{ departmentIds }}
      confirmLabel={t('sites.archive')}
      functionName={functionNames.archive}
      input={input}
      onSuccess={reportArchiving}
      onDismiss={onDismiss}
    />
  );
}
