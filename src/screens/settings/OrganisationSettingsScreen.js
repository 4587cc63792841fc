import { organisationSettingsSchema } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';

import { Card, TextField, TimeZoneField, useSchemaForm } from '../../components';
import { useHasShifts, useSession } from '../../hooks';
import { SettingsFormScreen } from './SettingsFormScreen';

export function OrganisationSettingsScreen() {
  const { t } = useTranslation();
  const { organisation, timeZone } = useSession();
  const { data: hasShifts } = useHasShifts();
  const form = useSchemaForm(organisationSettingsSchema, {
    organisationName: organisation.name,
    timeZone,
  });

  return (
    <SettingsFormScreen
      title={t('settings.organisation.title')}
      form={form}
      functionName="updateOrganisation"
      savedMessage={t('settings.organisation.saved')}
    >
      <Card>
        <TextField control={form.control} name="organisationName" autoCapitalize="words" />
        <TimeZoneField
          control={form.control}
          name="timeZone"
          disabled={hasShifts}
          helperText={t(hasShifts ? 'errors.timeZoneLocked' : 'settings.organisation.timeZoneHelp')}
        />
      </Card>
    </SettingsFormScreen>
  );
}
