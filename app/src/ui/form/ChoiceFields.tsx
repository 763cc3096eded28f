import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { CheckRow } from '../controls/CheckRow';
import { Chips } from '../controls/Chips';
import type { Option } from '../controls/option';
import { SwitchRow } from '../controls/SwitchRow';
import { List } from '../list/List';
import { FieldFrame, type FieldProps } from './FieldFrame';

/** A choice among a few short options, all visible at once. */
export function ChipsField<Values extends FieldValues>({
  options,
  ...props
}: FieldProps<Values> & { options: readonly Option<unknown>[] }): ReactElement {
  return (
    <FieldFrame {...props}>
      {({ value, onChange }) => (
        <Chips label={props.label} options={options} value={value ?? null} onChange={onChange} />
      )}
    </FieldFrame>
  );
}

export function CheckboxField<Values extends FieldValues>({
  hint,
  ...props
}: FieldProps<Values>): ReactElement {
  return (
    <FieldFrame {...props} isLabelHidden>
      {({ value, onChange }) => (
        <List>
          <CheckRow label={props.label} description={hint} isChecked={Boolean(value)} onChange={onChange} />
        </List>
      )}
    </FieldFrame>
  );
}

export function SwitchField<Values extends FieldValues>({
  hint,
  ...props
}: FieldProps<Values>): ReactElement {
  return (
    <FieldFrame {...props} isLabelHidden>
      {({ value, onChange }) => (
        <List>
          <SwitchRow
            label={props.label}
            description={hint}
            isOn={Boolean(value)}
            onChange={(isOn) => void onChange(isOn)}
          />
        </List>
      )}
    </FieldFrame>
  );
}
