import { useTranslation } from 'react-i18next';

import { createBlankTemplate, createPresetTemplate } from '../presetTemplates';
import { TemplateLoader } from '../TemplateLoader';
import { TemplateForm } from './TemplateForm';

/** Edits the template with `templateId`, or starts a new one from `presetId`, `draft` or nothing. */
export function TemplateEditScreen({ route }) {
  const { t } = useTranslation();
  const { templateId, presetId, draft = createBlankTemplate() } = route.params ?? {};
  if (!templateId)
    return <TemplateForm template={presetId ? createPresetTemplate(presetId) : draft} />;
  return (
    <TemplateLoader title={t('templates.editor.title')} templateId={templateId}>
      {(template) => <TemplateForm template={template} />}
    </TemplateLoader>
  );
}
