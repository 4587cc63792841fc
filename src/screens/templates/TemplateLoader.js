import { useTranslation } from 'react-i18next';

import { CardSkeleton, EmptyState, QueryState, Screen } from '../../components';
import { useTemplate } from '../../hooks/templates/useTemplates';

/**
 * Renders `children(template, ...otherData)`, which draws its own `Screen`, once the template and
 * `otherQueries` have loaded. Until then it renders their state under `title`.
 */
export function TemplateLoader({ title, templateId, otherQueries = [], children }) {
  const { t } = useTranslation();
  const templateQuery = useTemplate(templateId);
  const queries = [templateQuery, ...otherQueries];
  if (templateQuery.data && otherQueries.every(({ data }) => data !== undefined)) {
    return children(...queries.map(({ data }) => data));
  }
  return (
    <Screen title={title}>
      <QueryState
        query={queries}
        skeleton={<CardSkeleton cardCount={3} />}
        empty={<EmptyState icon="calendar-remove-outline" title={t('templates.missingTitle')} />}
      />
    </Screen>
  );
}
