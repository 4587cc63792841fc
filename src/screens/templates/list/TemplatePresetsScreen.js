import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components';
import { PresetList } from './PresetList';

export function TemplatePresetsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('templates.create')} isScrollable={false}>
      <PresetList onSelect={(presetId) => navigation.navigate('TemplateEdit', { presetId })} />
    </Screen>
  );
}
