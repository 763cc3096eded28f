import { useState, type ReactElement } from 'react';
import type { ChoiceProps } from '../../ui/controls/option';
import { OptionPicker } from '../../ui/controls/OptionPicker';
import { ListRow } from '../../ui/list/ListRow';

export function SelectRow<Value>({
  label,
  hint,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { hint?: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '—';
  return (
    <>
      <ListRow
        title={`${label}: ${selectedLabel}`}
        subtitle={hint}

        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker
          title={label}
          options={options}
          selectedValues={[value]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
