import { use, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon, type IconSource } from '../Icon';
import { MaxFontScaleContext } from '../Text';
import { radius, size, spacing, typography } from '../theme/tokens';
import { createThemedStyles, useTheme } from '../theme/useTheme';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  icon?: IconSource;
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The bare text box. Forms use the fields built on it, which add the visible label and the error. */
export function Input({ label, icon, trailing, isInvalid, onBlur, ...props }: InputProps): ReactElement {
  const styles = useInputStyles();
  const { colors, isDark } = useTheme();
  const maxFontScale = use(MaxFontScaleContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {icon && <Icon source={icon} />}
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        maxFontSizeMultiplier={maxFontScale}
        placeholderTextColor={colors.muted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
}

export const useInputStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: size.target + 2,
    paddingLeft: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.negative },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    paddingHorizontal: 2,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
}));
