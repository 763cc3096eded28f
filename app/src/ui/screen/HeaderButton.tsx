import type { ReactElement } from 'react';
import { Button, IconButton, type ButtonProps } from '../Button';
import type { IconSource } from '../Icon';
import { useLayout } from '../theme/useLayout';

export interface HeaderButtonProps extends ButtonProps {
  icon: IconSource;
  /** Replaces `label` and `icon` on a phone. Null shows only the icon. The default is `label`. */
  compactLabel?: string | null;
}

export function HeaderButton({
  variant = 'plain',
  icon,
  label,
  compactLabel = label,
  ...props
}: HeaderButtonProps): ReactElement {
  const { isWide, isTextLarge } = useLayout();
  if (isWide) {
    return <Button {...props} variant={variant} icon={icon} label={label} />;
  }
  if (compactLabel === null || isTextLarge) {
    return <IconButton {...props} variant={variant} icon={icon} label={label} />;
  }
  return <Button {...props} variant={variant} label={compactLabel} accessibilityLabel={label} />;
}
