import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useCommonMessages } from '../../i18n/commonMessages';
import { Chip } from './Chips';
import type { ChoiceProps } from './option';
import { OptionPicker } from './OptionPicker';

/** A chip that opens a picker. A null value means no filter. */
export function FilterSelect<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value | null>): ReactElement {
  const common = useCommonMessages();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        label={selectedLabel ?? label}
        aria-label={`${label}: ${selectedLabel ?? common('all')}`}
        isSelected={value !== null}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker
          title={label}
          options={[{ value: null, label: common('all') }, ...options]}
          selectedValues={[value]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
