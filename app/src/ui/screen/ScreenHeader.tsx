import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonMessages } from '../../i18n/commonMessages';
import { IconButton } from '../Button';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../Text';
import { size, spacing } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { HeaderButton, type HeaderButtonProps } from './HeaderButton';
import { ScreenChromeContext } from './screenChrome';

// A longer title, such as a full name, is set smaller beside a phone's back button.
const MAX_HEADING_LENGTH = 26;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string | null;
  /** The screen's filled button. On a phone it shows only its icon, unless it has a `compactLabel`. */
  primaryAction?: HeaderButtonProps;
  /** A HeaderButton, icon buttons or an ActionMenu. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  primaryAction,
  actions,
  onBack,
}: ScreenHeaderProps & { onBack?: () => void }): ReactElement {
  const common = useCommonMessages();
  const { isWide } = useLayout();
  const { roleSwitcher, headerActions } = use(ScreenChromeContext);
  const isCompact = onBack !== undefined && !isWide;
  const compactVariant = title.length > MAX_HEADING_LENGTH ? 'body' : 'heading';
  return (
    <View style={isWide && !roleSwitcher && styles.withoutShell}>
      {roleSwitcher && !isCompact ? (
        <Row justify="space-between" style={styles.shellRow}>
          {roleSwitcher}
          <Row gap="none">{headerActions}</Row>
        </Row>
      ) : null}
      <Row gap="xs" style={styles.titleRow}>
        {onBack && (
          <View style={styles.backButton}>
            <IconButton icon={ArrowLeft} color="text" label={common('back')} onPress={onBack} />
          </View>
        )}
        <Stack gap="none" fills>
          <Text variant={isCompact ? compactVariant : 'title'} isStrong headingLevel={1} numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {actions}
        {primaryAction && <HeaderButton variant="filled" compactLabel={null} {...primaryAction} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  withoutShell: { paddingTop: spacing.xl },
  shellRow: { paddingTop: spacing.xs },
  titleRow: { minHeight: size.row, paddingVertical: spacing.sm },
  backButton: { marginLeft: -spacing.md },
});
