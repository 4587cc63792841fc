import { useState } from 'react';

import { TextInput } from './TextInput';
import { useField } from './useField';

export function TextField({ control, name, label, ...inputProps }) {
  const { value, onChange, ...fieldProps } = useField({ control, name, label });
  return <TextInput {...fieldProps} value={value ?? ''} onChangeText={onChange} {...inputProps} />;
}

/** Returns null for blank text and NaN for text that is not a number. Accepts a decimal comma. */
function parseNumber(text) {
  return text.trim() === '' ? null : Number(text.replace(',', '.'));
}

export function NumberField({ control, name, label, isInteger = false, ...inputProps }) {
  const { value, onChange, ...fieldProps } = useField({ control, name, label });
  const [typedText, setTypedText] = useState('');
  // Text such as "7." is kept as typed for as long as it parses to the form's value.
  const text = Object.is(parseNumber(typedText), value) ? typedText : String(value ?? '');

  function changeText(nextText) {
    setTypedText(nextText);
    onChange(parseNumber(nextText));
  }

  return (
    <TextInput
      {...fieldProps}
      inputMode={isInteger ? 'numeric' : 'decimal'}
      value={text}
      onChangeText={changeText}
      {...inputProps}
    />
  );
}
