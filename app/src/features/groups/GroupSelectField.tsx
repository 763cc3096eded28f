import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../ui/form/FieldFrame';
import { SelectField } from '../../ui/form/SelectField';
import { useGroupsMessages } from './messages';
import { useGroupOptions } from './useGroupOptions';

/** The value is a group id, or an array of ids with `isMultiple`. `isOptional` adds "No group". */
export function GroupSelectField<Values extends FieldValues>(
  props: FieldProps<Values> & { isMultiple?: boolean },
): ReactElement {
  const t = useGroupsMessages();
  const groupOptions = useGroupOptions();
  const emptyOptions = props.isOptional && !props.isMultiple ? [{ value: null, label: t('noGroup') }] : [];
  return <SelectField {...props} options={[...emptyOptions, ...groupOptions]} />;
}
