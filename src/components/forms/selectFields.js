import { useState } from 'react';

import { formatList } from '../../utils';
import { useIsNarrow } from '../layout/useIsNarrow';
import { MultiPickerSheet, PickerSheet } from '../overlays/PickerSheet';
import { PickerInput } from './TextInput';
import { useField } from './useField';

/** `emptyText` shows while nothing is selected. `onChange` runs after the form has the new value. */
export function SelectField({
  control,
  name,
  label,
  options,
  isMultiple = false,
  emptyText = '',
  emptyMessage,
  onChange,
  ...inputProps
}) {
  const { ref, ...field } = useField({ control, name, label });
  const [isOpen, setIsOpen] = useState(false);
  const maxLabelCount = useIsNarrow() ? 1 : 2;
  const Picker = isMultiple ? MultiPickerSheet : PickerSheet;
  const selectedValues = new Set(isMultiple ? field.value : [field.value]);
  const selectedLabels = options
    .filter(({ value }) => selectedValues.has(value))
    .map((option) => option.label);

  function selectValue(value) {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <>
      <PickerInput
        ref={ref}
        label={field.label}
        text={formatList(selectedLabels, maxLabelCount) || emptyText}
        errorMessage={field.errorMessage}
        onPress={() => setIsOpen(true)}
        {...inputProps}
      />
      {isOpen && (
        <Picker
          title={field.label}
          options={options}
          value={field.value}
          emptyMessage={emptyMessage}
          onSelect={selectValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function MultiSelectField(fieldProps) {
  return <SelectField isMultiple {...fieldProps} />;
}
