import { createOrganisationSchema } from '@rotaline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  HeroCard,
  Screen,
  SubmitFooter,
  Text,
  TextField,
  TimeZoneField,
  useDiscardGuard,
  useSchemaForm,
} from '../../components';
import { useServices, useSession } from '../../hooks';
import { useTokenCallable } from '../../hooks/auth/useTokenCallable';

export function CreateOrganisationScreen({ children }) {
  const { t } = useTranslation();
  const { createId, getDeviceTimeZone } = useServices();
  const session = useSession();
  const [defaultValues] = useState(() => ({
    creationId: createId(),
    managerName: session?.member.name ?? '',
    organisationName: '',
    firstSiteName: '',
    timeZone: getDeviceTimeZone() ?? '',
  }));
  const { control, handleSubmit, setFocus, formState } = useSchemaForm(
    createOrganisationSchema,
    defaultValues,
  );
  const createOrganisation = useTokenCallable('createOrganisation');
  useDiscardGuard(formState.isDirty);

  return (
    <Screen
      title={t('organisation.createTitle')}
      footer={
        <SubmitFooter
          mutation={createOrganisation}
          label={t('organisation.create')}
          onPress={handleSubmit((input) => createOrganisation.mutate(input))}
        />
      }
    >
      <HeroCard>
        <Text variant="headlineSmall" tone="hero">
          {t('organisation.createHeading')}
        </Text>
        <Text tone="hero">{t('organisation.createIntroduction')}</Text>
      </HeroCard>
      <Card>
        <TextField
          control={control}
          name="managerName"
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('organisationName')}
        />
        <TextField
          control={control}
          name="organisationName"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('firstSiteName')}
        />
        <TextField
          control={control}
          name="firstSiteName"
          autoCapitalize="words"
          enterKeyHint="done"
          helperText={t('organisation.siteHint')}
        />
        <TimeZoneField control={control} helperText={t('organisation.timeZoneHint')} />
      </Card>
      {children}
    </Screen>
  );
}
