import { useState } from 'react';

import { Chip } from './Chip';

/** A chip named `label` that shows `text`, if any, and opens the sheet that `renderSheet(closeSheet)` returns. */
export function PickerChip({ label, text, renderSheet, ...chipProps }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        label={text ?? label}
        accessibilityLabel={label}
        aria-valuetext={text}
        trailingIcon="menu-down"
        onPress={() => setIsOpen(true)}
        {...chipProps}
      />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
