import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, useIsNarrow } from '../../../components';

/** A header action. On a narrow screen it is an icon, which leaves room for the title. */
export function RecordAbsenceButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const label = t('recordAbsence.title');
  const openForm = () => navigation.navigate('RecordAbsence');

  if (isNarrow) {
    return (
      <IconButton requiresNetwork icon="account-off-outline" label={label} onPress={openForm} />
    );
  }
  return (
    <Button
      isCompact
      requiresNetwork
      variant="text"
      icon="plus"
      label={t('recordAbsence.shortTitle')}
      accessibilityLabel={label}
      onPress={openForm}
    />
  );
}
