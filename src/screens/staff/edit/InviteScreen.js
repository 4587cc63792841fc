import { INVITE_EXPIRY_DAYS, sendInviteSchema } from '@rotaline/domain';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Notice,
  Screen,
  SubmitFooter,
  Text,
  useFormCallable,
  useSchemaForm,
} from '../../../components';
import { useServices } from '../../../hooks';
import { useMembersByEmail } from '../../../hooks/staff/useMembersByEmail';
import { AppRoleField, DepartmentsField, EmailField, NameField } from './memberFields';

/**
 * Returns the person on the staff list who has the typed address and has not signed in. The form
 * holds their role and departments while the address matches, so that inviting them keeps both.
 */
function useListedInvitee({ control, getValues, setValue }) {
  const { data: members } = useMembersByEmail(useWatch({ control, name: 'email' }));
  const invitee = members?.find(
    (member) => member.status === 'invited' && member.id !== getValues('memberId'),
  );

  useEffect(() => {
    if (!invitee) return undefined;
    const setAccess = ({ appRole, departmentIds }) => {
      setValue('appRole', appRole);
      setValue('departmentIds', departmentIds);
    };
    const typedValues = getValues();
    setAccess(invitee);
    return () => setAccess(typedValues);
  }, [invitee, getValues, setValue]);

  return invitee;
}

export function InviteScreen() {
  const { t } = useTranslation();
  const [memberId] = useState(useServices().createId);
  const form = useSchemaForm(sendInviteSchema, {
    memberId,
    email: '',
    name: '',
    appRole: 'worker',
    departmentIds: [],
  });
  const submission = useFormCallable('sendInvite', form, ({ email }) =>
    t('staff.invite.sent', { email }),
  );
  const invitee = useListedInvitee(form);
  const { control } = form;

  return (
    <Screen
      title={t('staff.invite.title')}
      footer={
        <SubmitFooter
          mutation={submission}
          icon="send-outline"
          label={t('staff.invite.send')}
          onPress={form.handleSubmit(submission.mutate)}
        />
      }
    >
      <Card>
        <Text isMuted>{t('staff.invite.intro', { dayCount: INVITE_EXPIRY_DAYS })}</Text>
        <EmailField control={control} />
        {invitee ? (
          <Notice message={t('staff.invite.alreadyListed', { name: invitee.name })} />
        ) : (
          <NameField control={control} label={t('staff.invite.optionalName')} />
        )}
        <DepartmentsField control={control} storedIds={invitee?.departmentIds} />
      </Card>
      <AppRoleField control={control} />
    </Screen>
  );
}
