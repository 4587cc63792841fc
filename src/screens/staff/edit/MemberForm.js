import {
  getChangedProfileFields,
  memberProfileSchema,
  PROFILE_FIELD_NAMES,
} from '@rotaline/domain';
import { mapValues, pick } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  NumberField,
  Screen,
  SectionHeader,
  SkillTagsField,
  SubmitFooter,
  TextField,
  useFormCallable,
  useSchemaForm,
} from '../../../components';
import { useSession } from '../../../hooks';
import { useSkillTags } from '../../../hooks/staff/useSkillTags';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { AppRoleField, DepartmentsField, EmailField, NameField } from './memberFields';

function getEmailHintKey({ status, invitedAt }) {
  if (status === 'active') return 'staff.edit.emailLocked';
  return invitedAt === null ? 'staff.edit.emailOptional' : 'staff.edit.emailInvited';
}

export function MemberForm({ member, isNew = false }) {
  const { t } = useTranslation();
  const session = useSession();
  const skillTags = useSkillTags();
  // `member` is live. Comparing with its first value sends only what this form changed.
  const [initialValues] = useState(() => pick(member, PROFILE_FIELD_NAMES));
  const form = useSchemaForm(
    memberProfileSchema,
    mapValues(initialValues, (value) => value ?? ''),
  );
  const submission = useFormCallable(isNew ? 'addMember' : 'updateMember', form, ({ name }) =>
    isNew ? t('staff.edit.added', { name }) : t('staff.edit.saved'),
  );
  const { control } = form;

  function confirmOwnDemotion() {
    return requestConfirmation({
      title: t('staff.edit.demoteSelfTitle'),
      message: t('staff.edit.demoteSelfMessage'),
      confirmLabel: t('staff.edit.demoteSelf'),
      isDestructive: true,
    });
  }

  async function saveMember(values) {
    const fields = isNew ? values : pick(values, getChangedProfileFields(initialValues, values));
    const isOwnDemotion = member.id === session.member.id && 'appRole' in fields;
    if (isOwnDemotion && !(await confirmOwnDemotion())) return;
    submission.mutate({ memberId: member.id, ...fields });
  }

  return (
    <Screen
      title={t(isNew ? 'staff.edit.addTitle' : 'staff.edit.title')}
      footer={
        <SubmitFooter
          mutation={submission}
          label={t('common.save')}
          onPress={form.handleSubmit(saveMember)}
        />
      }
    >
      <Card>
        <NameField control={control} />
        <TextField control={control} name="jobTitle" />
        <TextField
          control={control}
          name="employeeNumber"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      <SectionHeader title={t('staff.edit.contact')} />
      <Card>
        <TextField
          control={control}
          name="phone"
          icon="phone-outline"
          inputMode="tel"
          autoComplete="off"
        />
        <EmailField
          control={control}
          disabled={member.status === 'active'}
          helperText={t(getEmailHintKey(member))}
        />
      </Card>
      <SectionHeader title={t('staff.edit.work')} />
      <Card>
        <DepartmentsField control={control} storedIds={initialValues.departmentIds} />
        <NumberField
          control={control}
          name="contractHoursWeek"
          suffix={t('staff.edit.hoursSuffix')}
        />
        <SkillTagsField control={control} name="skillTags" suggestions={skillTags} />
      </Card>
      <AppRoleField control={control} />
    </Screen>
  );
}
