import { Fragment } from 'react';
import { View } from 'react-native';

import { SegmentedControl } from '../controls/SegmentedControl';
import { OptionRow, SwitchRow } from '../controls/selectionRows';
import { Stepper } from '../controls/Stepper';
import { RowSeparator } from '../layout/RowGroup';
import { FieldFrame } from './FieldFrame';
import { useField } from './useField';

function ControlField({ component: Control, control, name, label, helperText, ...controlProps }) {
  const field = useField({ control, name, label });
  return (
    <FieldFrame errorMessage={field.errorMessage} helperText={helperText}>
      <Control
        label={field.label}
        value={field.value}
        onChange={field.onChange}
        {...controlProps}
      />
    </FieldFrame>
  );
}

/** Radio rows for `options` (`[{ value, label, description, disabled }]`), to go in a `RowGroup`. */
export function RadioGroup({ label, options, value, onChange, disabled }) {
  return (
    <View accessibilityRole="radiogroup" accessibilityLabel={label}>
      {options.map(({ value: optionValue, ...rowProps }, index) => (
        <Fragment key={String(optionValue)}>
          {index > 0 && <RowSeparator />}
          <OptionRow
            isChecked={optionValue === value}
            disabled={disabled}
            onPress={() => onChange(optionValue)}
            {...rowProps}
          />
        </Fragment>
      ))}
    </View>
  );
}

export function RadioField(fieldProps) {
  return <ControlField component={RadioGroup} {...fieldProps} />;
}

export function SegmentedField(fieldProps) {
  return <ControlField component={SegmentedControl} {...fieldProps} />;
}

export function StepperField(fieldProps) {
  return <ControlField component={Stepper} {...fieldProps} />;
}

export function SwitchField(fieldProps) {
  return <ControlField component={SwitchRow} {...fieldProps} />;
}
