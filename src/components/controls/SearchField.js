import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { MAX_FONT_SCALE, radii, sizes, spacing } from '../../constants/theme';
import { IconButton } from './IconButton';

const DEBOUNCE_MS = 200;

/** Holds its own text, and passes it to `onSearch` (a stable function) once typing pauses. */
export function SearchField({ label, onSearch, style, ...inputProps }) {
  const { t } = useTranslation();
  const { colors, dark, fonts } = useTheme();
  const [text, setText] = useState('');
  const debouncedSearch = useMemo(() => debounce(onSearch, DEBOUNCE_MS), [onSearch]);
  useEffect(() => debouncedSearch.cancel, [debouncedSearch]);

  function changeText(nextText) {
    setText(nextText);
    debouncedSearch(nextText);
    if (nextText === '') debouncedSearch.flush();
  }

  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        style,
      ]}
    >
      <Icon source="magnify" size={20} color={colors.onSurfaceVariant} />
      <TextInput
        role="searchbox"
        accessibilityLabel={label ?? t('common.search')}
        placeholder={label ?? t('common.search')}
        placeholderTextColor={colors.onSurfaceVariant}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={dark ? 'dark' : 'light'}
        value={text}
        onChangeText={changeText}
        style={[styles.input, { color: colors.onSurface, fontFamily: fonts.bodyLarge.fontFamily }]}
        {...inputProps}
      />
      {text !== '' && (
        <IconButton
          icon="close"
          size={18}
          label={t('common.clearSearch')}
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    paddingLeft: spacing.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    fontSize: 15,
  },
});
