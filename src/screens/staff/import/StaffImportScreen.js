import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, useDiscardGuard } from '../../../components';
import { useSession } from '../../../hooks';
import { showSnackbar } from '../../../stores/snackbarStore';
import { joinDetails } from '../../../utils';
import { ImportPreviewStep } from './ImportPreviewStep';
import { ImportSourceStep } from './ImportSourceStep';

export function StaffImportScreen({ navigation }) {
  const { t } = useTranslation();
  const { activeSites } = useSession();
  const [pastedText, setPastedText] = useState('');
  const [source, setSource] = useState(null);
  const disableGuard = useDiscardGuard(pastedText !== '' || source !== null);

  function finishImport({ addedCount, updatedCount }) {
    showSnackbar(
      joinDetails(
        t('staff.import.finished'),
        addedCount > 0 && t('staff.import.addedCount', { addedCount }),
        updatedCount > 0 && t('staff.import.updatedCount', { updatedCount }),
      ),
    );
    disableGuard();
    navigation.popTo('Tabs', { screen: 'Staff' });
  }

  if (activeSites.length === 0) {
    return (
      <Screen title={t('staff.import.title')}>
        <EmptyState
          icon="factory"
          title={t('staff.import.noSiteTitle')}
          message={t('staff.import.noSiteMessage')}
        >
          <Button
            label={t('staff.import.openSites')}
            onPress={() => navigation.navigate('Sites')}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (source)
    return (
      <ImportPreviewStep source={source} onBack={() => setSource(null)} onImported={finishImport} />
    );
  return (
    <ImportSourceStep
      pastedText={pastedText}
      onChangePastedText={setPastedText}
      onSelect={setSource}
    />
  );
}
