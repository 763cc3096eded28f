import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../Button';
import { Icon, type IconSource } from '../Icon';
import { Stack } from '../layout/Stack';
import { Text } from '../Text';
import { radius, spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';

export interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack align="center" style={styles.container}>
      <View style={styles.ring}>
        <View style={styles.disc}>
          <Icon source={icon} color="accent" size={28} />
        </View>
      </View>
      <Stack gap="xs" style={styles.text}>
        <Text isStrong align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { paddingVertical: spacing.xl, paddingHorizontal: spacing.lg },
  ring: { padding: 6, borderRadius: radius.pill, borderWidth: 2, borderColor: colors.accentTint },
  disc: { padding: spacing.lg, borderRadius: radius.pill, backgroundColor: colors.accentTint },
  text: { width: '100%', maxWidth: 380 },
}));
