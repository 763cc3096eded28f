import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useInputStyles } from '../controls/Input';
import type { Option } from '../controls/option';
import { OptionPicker } from '../controls/OptionPicker';
import { toggleItem } from '../controls/toggleItem';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { spacing } from '../theme/tokens';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface SelectButtonProps {
  label: string;
  valueText: string | undefined;
  isInvalid?: boolean;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function SelectButton({ label, valueText, isInvalid, onPress }: SelectButtonProps): ReactElement {
  const common = useCommonMessages();
  const styles = useInputStyles();
  const text = valueText || common('choose');
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={[styles.box, isInvalid && styles.invalid, { padding: spacing.md }]}
    >
      <Text color={valueText ? 'text' : 'muted'} style={{ flex: 1 }}>
        {text}
      </Text>
      <Icon source={ChevronDown} />
    </Touchable>
  );
}

interface SelectFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** An optional field includes an option whose value is null. */
  options: readonly Option<unknown>[];
  /** Makes the form value an array. */
  isMultiple?: boolean;
}

export function SelectField<Values extends FieldValues>({
  options,
  isMultiple,
  ...props
}: SelectFieldProps<Values>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame {...props}>
      {({ value, onChange }, isInvalid) => {
        const selectedValues: unknown[] = isMultiple ? (value ?? []) : [value ?? null];
        const selectedLabels = options
          .filter((option) => selectedValues.includes(option.value))
          .map((option) => option.label);
        return (
          <>
            <SelectButton
              label={props.label}
              valueText={selectedLabels.join(', ')}
              isInvalid={isInvalid}
              onPress={() => setIsOpen(true)}
            />
            {isOpen && (
              <OptionPicker
                title={props.label}
                options={options}
                selectedValues={selectedValues}
                isMultiple={isMultiple}
                onSelect={(selected) =>
                  onChange(isMultiple ? toggleItem(selectedValues, selected) : selected)
                }
                onClose={() => setIsOpen(false)}
              />
            )}
          </>
        );
      }}
    </FieldFrame>
  );
}
