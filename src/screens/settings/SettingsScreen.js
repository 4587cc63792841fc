import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, Screen, SectionHeader } from '../../components';
import { useSession } from '../../hooks';
import { requestConfirmation } from '../../stores/confirmationStore';
import { getCityName, joinDetails } from '../../utils';
import { AppearanceSettings } from './AppearanceSettings';
import { DeleteOrganisationSheet } from './DeleteOrganisationSheet';
import { ReminderSettings } from './ReminderSettings';
import { SettingsRow } from './SettingsRow';

function OrganisationSection({ navigation }) {
  const { t } = useTranslation();
  const { organisation, constraints, activeSites, activeDepartments, isManager } = useSession();
  return (
    <>
      <SectionHeader title={t('settings.organisation.title')} />
      <RowGroup>
        {isManager && (
          <SettingsRow
            icon="domain"
            title={t('settings.organisation.details')}
            subtitle={joinDetails(organisation.name, getCityName(organisation.timeZone))}
            onPress={() => navigation.navigate('OrganisationSettings')}
          />
        )}
        {isManager && (
          <SettingsRow
            icon="factory"
            title={t('sites.title')}
            subtitle={joinDetails(
              t('sites.siteCount', { count: activeSites.length }),
              t('sites.departmentCount', { count: activeDepartments.length }),
            )}
            onPress={() => navigation.navigate('Sites')}
          />
        )}
        <SettingsRow
          icon="scale-balance"
          title={t('constraints.title')}
          subtitle={t('constraints.summary', constraints)}
          onPress={() => navigation.navigate('Constraints')}
        />
      </RowGroup>
    </>
  );
}

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { member, organisation, isManager, isSupervisor, signOut } = useSession();
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.label'),
      requiresNetwork: false,
    });
    if (isConfirmed) await signOut();
  }

  return (
    <Screen title={t('settings.title')}>
      {isSupervisor && <OrganisationSection navigation={navigation} />}
      <ReminderSettings />
      <AppearanceSettings />
      <SectionHeader title={t('settings.account')} />
      <RowGroup>
        <SettingsRow
          icon="swap-horizontal"
          tone="neutral"
          title={t('settings.switchOrganisation')}
          subtitle={organisation.name}
          requiresNetwork
          onPress={() => navigation.navigate('SwitchOrganisation')}
        />
        <SettingsRow
          icon="logout"
          tone="neutral"
          title={t('settings.signOut.label')}
          subtitle={member.email}
          right={null}
          onPress={confirmSignOut}
        />
      </RowGroup>
      {isManager && (
        <RowGroup>
          <SettingsRow
            icon="trash-can-outline"
            tone="danger"
            titleTone="danger"
            title={t('settings.deletion.label')}
            subtitle={t('settings.deletion.hint')}
            right={null}
            requiresNetwork
            onPress={() => setIsDeletionOpen(true)}
          />
        </RowGroup>
      )}
      {isDeletionOpen && (
        <DeleteOrganisationSheet
          name={organisation.name}
          onDismiss={() => setIsDeletionOpen(false)}
        />
      )}
    </Screen>
  );
}
