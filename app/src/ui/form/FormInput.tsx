import { useEffect, useId, useImperativeHandle, useRef, type ReactElement, type RefObject } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform, type TextInput, type TextInputProps } from 'react-native';
import { useStore } from 'zustand';
import { useCommonMessages } from '../../i18n/commonMessages';
import { Input, type InputProps } from '../controls/Input';
import { findNextInput, registerInput } from './inputOrder';
import type { SchemaForm } from './useSchemaForm';

interface FormInputProps<Values extends FieldValues> extends InputProps {
  form: SchemaForm<Values>;
}

/**
 * A text input of a form. On a phone, its return key moves to the next input. In the last input it
 * hides the keyboard, or submits if `enterKeyHint` is 'go'. In a browser, Enter always submits.
 */
export function FormInput<Values extends FieldValues>({
  form,
  ref,
  ...props
}: FormInputProps<Values>): ReactElement {
  const common = useCommonMessages();
  const { inputOrder } = form;
  const inputId = useId();
  const inputRef = useRef<TextInput>(null) as RefObject<TextInput>;
  const nextInput = useStore(inputOrder, (entries) => findNextInput(entries, inputId));

  useImperativeHandle(ref, () => inputRef.current, []);
  useEffect(() => registerInput(inputOrder, { inputId, input: inputRef.current }), [inputOrder, inputId]);

  // The number pads of iOS have no return key, so they show a button with the accessory label.
  function getReturnKeyProps(): TextInputProps {
    if (props.multiline) {
      return {};
    }
    if (Platform.OS === 'web' || (!nextInput && props.enterKeyHint === 'go')) {
      return { onSubmitEditing: () => void form.submit() };
    }
    if (!nextInput) {
      return { enterKeyHint: 'done', inputAccessoryViewButtonLabel: common('done') };
    }
    return {
      enterKeyHint: 'next',
      inputAccessoryViewButtonLabel: common('next'),
      submitBehavior: 'submit',
      onSubmitEditing: () => nextInput.focus(),
    };
  }

  return <Input {...props} {...getReturnKeyProps()} ref={inputRef} />;
}
