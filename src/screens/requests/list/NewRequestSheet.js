import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components';
import { describeRequestKind } from '../../../components/requests/describeRequest';

const FORM_TYPES = ['holiday', 'absence', 'cover', 'overtime'];

export function NewRequestSheet({ onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = FORM_TYPES.map((type) => ({
    ...describeRequestKind({ type }),
    description: t(`requests.kindHints.${type}`),
    requiresNetwork: true,
    onPress: () => navigation.navigate('RequestForm', { type }),
  }));
  return <ActionSheet title={t('requests.new')} items={items} onDismiss={onDismiss} />;
}
