import { getSkillKey, LIMITS } from '@rotaline/domain';
import { differenceBy, uniqBy, without } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextInput as PaperTextInput } from 'react-native-paper';

import { spacing } from '../../constants/theme';
import { createSearch } from '../../utils';
import { Chip } from '../controls/Chip';
import { WrapRow } from '../layout/WrapRow';
import { TextInput } from './TextInput';
import { useField } from './useField';

const MAX_SUGGESTION_COUNT = 6;
const EMPTY_DRAFT = { text: '', tag: null };

/**
 * Skill tags, with `suggestions` from the tags in use. A typed tag takes the spelling of a matching
 * suggestion, and is in the form's value while it is being typed, so that saving cannot lose it.
 */
export function SkillTagsField({ control, name, suggestions = [] }) {
  const { t } = useTranslation();
  const field = useField({ control, name });
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const addedTags = without(field.value, draft.tag);
  const unusedTags = differenceBy(uniqBy(suggestions, getSkillKey), addedTags, getSkillKey);
  const suggestedTags = createSearch(unusedTags, String)(draft.text).slice(0, MAX_SUGGESTION_COUNT);

  function changeText(text) {
    const typedTag = text.trim();
    const isSameSkill = (tag) => getSkillKey(tag) === getSkillKey(typedTag);
    const isNew = typedTag !== '' && !addedTags.some(isSameSkill);
    const tag = isNew ? (suggestions.find(isSameSkill) ?? typedTag) : null;
    setDraft({ text, tag });
    field.onChange(tag ? [...addedTags, tag] : addedTags);
  }

  function commitDraft() {
    setDraft(EMPTY_DRAFT);
  }

  function addSuggestion(tag) {
    setDraft(EMPTY_DRAFT);
    field.onChange([...addedTags, tag]);
  }

  return (
    <View style={styles.field}>
      <TextInput
        label={field.label}
        placeholder={t('forms.skillPlaceholder')}
        value={draft.text}
        maxLength={LIMITS.nameLength}
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={commitDraft}
        right={
          draft.tag && (
            <PaperTextInput.Icon
              icon="plus"
              accessibilityLabel={t('common.add')}
              onPress={commitDraft}
            />
          )
        }
        errorMessage={field.errorMessage}
      />
      {addedTags.length + suggestedTags.length > 0 && (
        <WrapRow>
          {addedTags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              accessibilityLabel={t('forms.removeTag', { tag })}
              trailingIcon="close"
              isSelected
              onPress={() => field.onChange(without(field.value, tag))}
            />
          ))}
          {suggestedTags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              accessibilityLabel={t('forms.addTag', { tag })}
              icon="plus"
              onPress={() => addSuggestion(tag)}
            />
          ))}
        </WrapRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
