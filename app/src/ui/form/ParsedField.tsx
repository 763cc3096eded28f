import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useLanguage } from '../../i18n/defineMessages';
import type { InputProps } from '../controls/Input';
import { Text } from '../Text';
import { spacing } from '../theme/tokens';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { FormInput } from './FormInput';
import { createAmountCodec, integerCodec, timeCodec, type TextCodec } from './textCodecs';

interface ParsedFieldProps<Values extends FieldValues, Value> extends FieldProps<Values> {
  codec: TextCodec<Value>;
  inputProps: Partial<InputProps>;
}

/** A text field whose form value is the parsed text, or null when it is empty. */
export function ParsedField<Values extends FieldValues, Value>({
  codec,
  inputProps,
  ...props
}: ParsedFieldProps<Values, Value>): ReactElement {
  // The typed text is shown for as long as it is the source of the form's value.
  const [draft, setDraft] = useState<{ text: string; value: Value | null } | null>(null);

  function getText(value: Value | null): string {
    if (draft && Object.is(draft.value, value)) {
      return draft.text;
    }
    return value === null ? '' : codec.formatValue(value);
  }

  return (
    <FieldFrame {...props}>
      {({ ref, value, onChange, onBlur }, isInvalid) => (
        <FormInput
          form={props.form}
          {...inputProps}
          ref={ref}
          label={props.label}
          isInvalid={isInvalid}
          value={getText(value ?? null)}
          onChangeText={(text) => {
            const parsedValue = text.trim() === '' ? null : codec.parseText(text.trim());
            setDraft({ text, value: parsedValue });
            onChange(parsedValue);
          }}
          onBlur={() => {
            setDraft(Number.isNaN(draft?.value) ? draft : null);
            onBlur();
          }}
        />
      )}
    </FieldFrame>
  );
}

function renderUnit(unit: string | undefined): ReactElement | null {
  return unit ? (
    <Text color="muted" style={{ paddingRight: spacing.md, flexShrink: 0 }}>
      {unit}
    </Text>
  ) : null;
}

export function IntegerField<Values extends FieldValues>({
  unit,
  ...props
}: FieldProps<Values> & { unit?: string }): ReactElement {
  return (
    <ParsedField
      {...props}
      codec={integerCodec}
      inputProps={{ inputMode: 'numeric', trailing: renderUnit(unit) }}
    />
  );
}

/** The person types złoty; the form value is grosze. */
export function AmountField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const isPolish = useLanguage() === 'pl';
  return (
    <ParsedField
      {...props}
      codec={createAmountCodec(isPolish ? ',' : '.')}
      inputProps={{ inputMode: 'decimal', trailing: renderUnit(isPolish ? 'zł' : 'PLN') }}
    />
  );
}

export function TimeField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  return (
    <ParsedField
      {...props}
      codec={timeCodec}
      inputProps={{ inputMode: 'numeric', placeholder: '--:--', maxLength: 5 }}
    />
  );
}
