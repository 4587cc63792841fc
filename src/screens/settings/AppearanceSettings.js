import { useTranslation } from 'react-i18next';

import { Card, SectionHeader, SegmentedControl } from '../../components';
import { useServices } from '../../hooks';
import { APPEARANCES, saveAppearance, useAppearanceStore } from '../../stores/appearanceStore';
import { showErrorSnackbar } from '../../stores/snackbarStore';

export function AppearanceSettings() {
  const { t } = useTranslation();
  const { storage } = useServices();
  const appearance = useAppearanceStore((state) => state.appearance);

  function changeAppearance(value) {
    saveAppearance(storage, value).catch(showErrorSnackbar);
  }

  return (
    <>
      <SectionHeader title={t('settings.appearance.title')} />
      <Card>
        <SegmentedControl
          label={t('settings.appearance.title')}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearance.${value}`),
          }))}
          value={appearance}
          onChange={changeAppearance}
        />
      </Card>
    </>
  );
}
