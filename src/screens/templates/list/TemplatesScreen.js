import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardList,
  CardSkeleton,
  CreateFab,
  EmptyState,
  QueryState,
  Screen,
  SegmentedControl,
} from '../../../components';
import { useTemplates } from '../../../hooks/templates/useTemplates';
import { RunList } from '../runs/RunList';
import { PresetList } from './PresetList';
import { TemplateCard } from './TemplateCard';

const TABS = ['templates', 'runs'];

function TemplateList({ templatesQuery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const emptyState = (
    <EmptyState
      isPlain
      icon="calendar-sync-outline"
      title={t('templates.emptyTitle')}
      message={t('templates.emptyMessage')}
    />
  );

  function renderTemplate({ item: template }) {
    const templateId = template.id;
    return (
      <TemplateCard
        template={template}
        onPress={() => navigation.navigate('TemplateEdit', { templateId })}
        actions={
          <Button
            variant="tonal"
            isCompact
            label={t('common.apply')}
            accessibilityLabel={t('templates.applyLabel', { name: template.name })}
            requiresNetwork
            onPress={() => navigation.navigate('TemplateApply', { templateId })}
          />
        }
      />
    );
  }

  return (
    <QueryState query={templatesQuery} skeleton={<CardSkeleton cardCount={4} />} isEmpty={false}>
      {(templates) =>
        templates.length > 0 ? (
          <CardList data={templates} renderItem={renderTemplate} hasFab />
        ) : (
          <PresetList
            header={emptyState}
            onSelect={(presetId) => navigation.navigate('TemplateEdit', { presetId })}
          />
        )
      }
    </QueryState>
  );
}

export function TemplatesScreen({ navigation }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('templates');
  const templatesQuery = useTemplates();
  const hasFab = tab === 'templates' && templatesQuery.data?.length > 0;
  return (
    <Screen
      title={t('templates.title')}
      isScrollable={false}
      isRefreshing={templatesQuery.isRefreshing}
      toolbar={
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`templates.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
      fab={
        hasFab && (
          <CreateFab
            label={t('templates.create')}
            onPress={() => navigation.navigate('TemplatePresets')}
          />
        )
      }
    >
      {tab === 'templates' ? (
        <TemplateList templatesQuery={templatesQuery} />
      ) : (
        <RunList onChooseTemplate={() => setTab('templates')} />
      )}
    </Screen>
  );
}
