import { TEMPLATE_LIMITS, TEMPLATE_PRESET_IDS } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardList, ListRow, RowGroup, SectionHeader } from '../../../components';
import { spacing } from '../../../constants/theme';
import { createPresetTemplate } from '../presetTemplates';
import { TemplateCard } from './TemplateCard';

/** `onSelect` receives a preset's id, or undefined for a blank template. */
export function PresetList({ header, onSelect }) {
  const { t } = useTranslation();
  return (
    <CardList
      data={TEMPLATE_PRESET_IDS}
      keyExtractor={String}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <RowGroup>
            <ListRow
              icon="pencil-outline"
              title={t('templates.presets.blankTitle')}
              accessibilityLabel={t('templates.presets.blankTitle')}
              subtitle={t('templates.presets.blankSubtitle', { count: TEMPLATE_LIMITS.cycleDays })}
              requiresNetwork
              onPress={() => onSelect()}
            />
          </RowGroup>
          <SectionHeader title={t('templates.presets.heading')} />
        </View>
      }
      renderItem={({ item: presetId }) => (
        <TemplateCard
          template={createPresetTemplate(presetId)}
          onPress={() => onSelect(presetId)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
