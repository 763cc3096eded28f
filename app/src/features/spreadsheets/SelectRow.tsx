import { useState, type ReactElement } from 'react';
import type { ChoiceProps } from '../../ui/controls/option';
import { OptionPicker } from '../../ui/controls/OptionPicker';
import { ListRow } from '../../ui/list/ListRow';
import { Text } from '../../ui/Text';

export function SelectRow<Value>({
  label,
  hint,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { hint?: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={label}
        subtitle={hint}
        trailing={<Text color="muted">{options.find((option) => option.value === value)?.label}</Text>}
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
