import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { useCommonMessages } from '../../i18n/commonMessages';
import { IconButton } from '../Button';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { FormInput } from './FormInput';

const VERBATIM: TextInputProps = { autoCapitalize: 'none', autoCorrect: false };

const KINDS = {
  text: {},
  multiline: { multiline: true },
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  digits: { inputMode: 'numeric' },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off', enterKeyHint: 'go' },
  identifier: { ...VERBATIM, autoComplete: 'off' },
  password: { ...VERBATIM, autoComplete: 'current-password', secureTextEntry: true, enterKeyHint: 'go' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password', secureTextEntry: true, enterKeyHint: 'go' },
} satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Selects the keypad, capitalization and autofill. */
  kind?: keyof typeof KINDS;
  placeholder?: string;
}

export function TextField<Values extends FieldValues>({
  kind = 'text',
  placeholder,
  ...props
}: TextFieldProps<Values>): ReactElement {
  const common = useCommonMessages();
  const [isRevealed, setIsRevealed] = useState(false);
  const kindProps: TextInputProps = KINDS[kind];
  const revealButton = (
    <IconButton
      icon={isRevealed ? EyeOff : Eye}
      color="muted"
      label={common(isRevealed ? 'hidePassword' : 'showPassword')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <FieldFrame {...props}>
      {({ ref, value, onChange, onBlur }, isInvalid) => (
        <FormInput
          form={props.form}
          {...kindProps}
          ref={ref}
          label={props.label}
          placeholder={placeholder}
          value={value ?? ''}
          onChangeText={onChange}
          onBlur={onBlur}
          isInvalid={isInvalid}
          secureTextEntry={kindProps.secureTextEntry && !isRevealed}
          trailing={kindProps.secureTextEntry && revealButton}
        />
      )}
    </FieldFrame>
  );
}
