import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Button, CreateFab, EmptyState } from '../../../components';

const ACTIONS = [
  { key: 'import', icon: 'file-table-outline', routeName: 'StaffImport' },
  { key: 'invite', icon: 'email-plus-outline', routeName: 'Invite' },
  { key: 'add', icon: 'account-plus-outline', routeName: 'StaffEdit' },
];

function useAddStaffActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return ACTIONS.map(({ key, icon, routeName }) => ({
    icon,
    label: t(`staff.addActions.${key}.label`),
    description: t(`staff.addActions.${key}.description`),
    requiresNetwork: true,
    onPress: () => navigation.navigate(routeName),
  }));
}

export function AddStaffFab() {
  const { t } = useTranslation();
  const actions = useAddStaffActions();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <CreateFab label={t('staff.list.addStaff')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title={t('staff.list.addStaff')}
          items={actions}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function AddStaffEmptyState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="account-multiple-plus"
      title={t('staff.list.emptyTitle')}
      message={t('staff.list.emptyMessage')}
    >
      {useAddStaffActions().map(({ label, icon, onPress }, index) => (
        <Button
          key={label}
          variant={index === 0 ? 'primary' : 'outlined'}
          label={label}
          icon={icon}
          requiresNetwork
          onPress={onPress}
        />
      ))}
    </EmptyState>
  );
}
