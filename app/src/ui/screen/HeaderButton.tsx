import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button, IconButton, type ButtonProps } from '../Button';
import type { IconSource } from '../Icon';
import { useLayout } from '../theme/useLayout';

// The narrowest window, at the default text size, in which a label fits beside the screen's title.
const MIN_LABELLED_WIDTH = 320;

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
  const { isWide } = useLayout();
  const { width, fontScale } = useWindowDimensions();
  if (isWide) {
    return <Button {...props} variant={variant} icon={icon} label={label} />;
  }
  if (compactLabel === null || width / fontScale < MIN_LABELLED_WIDTH) {
    return <IconButton {...props} variant={variant} icon={icon} label={label} />;
  }
  return <Button {...props} variant={variant} label={compactLabel} accessibilityLabel={label} />;
}
