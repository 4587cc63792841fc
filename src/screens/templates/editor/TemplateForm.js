import { useNavigation } from '@react-navigation/native';
import {
  resizePattern,
  resizeTeamOffsets,
  TEMPLATE_LIMITS,
  templateSchema,
} from '@rotaline/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CallableDialog,
  Card,
  Columns,
  ErrorNotice,
  OverflowMenu,
  Screen,
  Stepper,
  TextField,
  useDiscardGuard,
  useSchemaForm,
} from '../../../components';
import { useCallable, useServices } from '../../../hooks';
import { showSnackbar } from '../../../stores/snackbarStore';
import { CoverageCard } from './CoverageCard';
import { PatternCard } from './PatternCard';

function CycleLengthStepper({ form: { control, getValues, setValue } }) {
  const { t } = useTranslation();
  const cycleDays = useWatch({ control, name: 'cycleDays' });

  function changeCycleDays(newCycleDays) {
    const options = { shouldDirty: true };
    setValue('teamOffsets', resizeTeamOffsets(getValues(), newCycleDays), options);
    setValue('pattern', resizePattern(getValues('pattern'), newCycleDays), options);
    setValue('cycleDays', newCycleDays, options);
  }

  return (
    <Stepper
      label={t('fields.cycleDays')}
      value={cycleDays}
      min={1}
      max={TEMPLATE_LIMITS.cycleDays}
      formatValue={(count) => t('units.days', { count })}
      onChange={changeCycleDays}
    />
  );
}

/** Edits `template`, which is new when it has no `id`. */
export function TemplateForm({ template }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId } = useServices();
  const [templateId] = useState(() => template.id ?? createId());
  const form = useSchemaForm(templateSchema, { ...template, id: templateId });
  const disableGuard = useDiscardGuard(form.formState.isDirty);
  const saveMutation = useCallable('saveTemplate');
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const [isApplying, setIsApplying] = useState(false);

  function closeEditor(message) {
    disableGuard();
    navigation.popTo('Templates');
    if (message) showSnackbar(message);
  }

  function openApplyScreen() {
    closeEditor();
    navigation.navigate('TemplateApply', { templateId });
  }

  function renderSaveButton({ opensApplyScreen, ...buttonProps }) {
    const onSuccess = opensApplyScreen
      ? openApplyScreen
      : () => closeEditor(t('templates.editor.saved'));
    const isBusy = saveMutation.isPending && isApplying === opensApplyScreen;
    return (
      <Button
        isBusy={isBusy}
        disabled={saveMutation.isPending && !isBusy}
        requiresNetwork
        onPress={form.handleSubmit((values) => {
          setIsApplying(opensApplyScreen);
          saveMutation.mutate(values, { onSuccess });
        })}
        {...buttonProps}
      />
    );
  }

  function duplicateTemplate() {
    const { name, cycleDays, pattern, teamOffsets } = form.getValues();
    const draft = {
      name: t('templates.editor.copyName', { name }),
      cycleDays,
      pattern,
      teamOffsets,
    };
    disableGuard();
    navigation.replace('TemplateEdit', { draft });
  }

  const menuItems = [
    { label: t('templates.editor.duplicate'), icon: 'content-copy', onPress: duplicateTemplate },
    {
      label: t('templates.editor.delete'),
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () => setIsDeleteDialogOpen(true),
    },
  ].map((item) => ({ ...item, requiresNetwork: true }));

  return (
    <Screen
      title={t(template.id ? 'templates.editor.title' : 'templates.create')}
      headerRight={template.id && <OverflowMenu title={template.name} items={menuItems} />}
      footer={
        <>
          <ErrorNotice error={saveMutation.error} />
          <Columns>
            {renderSaveButton({
              opensApplyScreen: false,
              variant: 'outlined',
              label: t('common.save'),
            })}
            {renderSaveButton({
              opensApplyScreen: true,
              label: t('templates.editor.saveAndApply'),
            })}
          </Columns>
        </>
      }
    >
      <Card>
        <TextField control={form.control} name="name" />
        <CycleLengthStepper form={form} />
      </Card>
      <PatternCard control={form.control} />
      <CoverageCard control={form.control} />
      {isDeleteDialogOpen && (
        <CallableDialog
          title={t('templates.editor.deleteTitle', { name: template.name })}
          message={t('templates.editor.deleteMessage')}
          functionName="deleteTemplate"
          input={{ templateId }}
          onSuccess={() => closeEditor(t('templates.editor.deleted'))}
          onDismiss={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
