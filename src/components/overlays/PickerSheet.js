import { difference, union, xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { TextLink } from '../controls/TextLink';
import { OptionSheet } from './OptionSheet';

/** Picks one of `options`: `[{ value, label, description, keywords, avatarName, left, disabled }]`. */
export function PickerSheet({ value, onSelect, onDismiss, ...sheetProps }) {
  function selectValue(selectedValue) {
    onDismiss();
    onSelect(selectedValue);
  }

  return (
    <OptionSheet
      role="radio"
      isChecked={(optionValue) => optionValue === value}
      onPress={selectValue}
      onDismiss={onDismiss}
      {...sheetProps}
    />
  );
}

/** Picks several options. `onSelect` receives their values when the user confirms. */
export function MultiPickerSheet({ value = [], onSelect, onDismiss, ...sheetProps }) {
  const { t } = useTranslation();
  const [selectedValues, setSelectedValues] = useState(value);

  function confirmSelection() {
    onDismiss();
    onSelect(selectedValues);
  }

  function renderSelectAll(matches) {
    const values = matches.filter((option) => !option.disabled).map((option) => option.value);
    if (values.length < 2) return null;
    if (difference(values, selectedValues).length === 0) {
      return (
        <TextLink
          label={t('common.clear')}
          onPress={() => setSelectedValues(difference(selectedValues, values))}
        />
      );
    }
    return (
      <TextLink
        label={t('pickers.selectAll')}
        onPress={() => setSelectedValues(union(selectedValues, values))}
      />
    );
  }

  return (
    <OptionSheet
      role="checkbox"
      subtitle={t('pickers.selectedCount', { count: selectedValues.length })}
      isChecked={(optionValue) => selectedValues.includes(optionValue)}
      onPress={(optionValue) => setSelectedValues((values) => xor(values, [optionValue]))}
      renderHeaderRight={renderSelectAll}
      footer={<Button label={t('common.done')} onPress={confirmSelection} />}
      onDismiss={onDismiss}
      {...sheetProps}
    />
  );
}
