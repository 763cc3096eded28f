import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Stack } from '../../ui/layout/Stack';
import { Text } from '../../ui/Text';
import { radius, spacing } from '../../ui/theme/tokens';
import { useLayout } from '../../ui/theme/useLayout';
import { createThemedStyles } from '../../ui/theme/useTheme';
import { useAuthMessages } from './messages';
import { WelcomeIllustration } from './WelcomeIllustration';

export function WelcomePanel({ headingLevel }: { headingLevel?: 1 }): ReactElement {
  const t = useAuthMessages();
  const styles = useStyles();
  const { isWide } = useLayout();
  return (
    <View style={styles.panel}>
      <Stack
        gap={isWide ? 'md' : 'sm'}
        style={{ padding: isWide ? spacing.xxxl : spacing.xl, paddingBottom: 0 }}
      >
        <Text variant={isWide ? 'figure' : 'title'} color="onHero" headingLevel={headingLevel}>
          {t('headline')}
        </Text>
        <Text variant={isWide ? 'body' : 'secondary'} color="onHeroMuted">
          {t('tagline')}
        </Text>
      </Stack>
      <WelcomeIllustration />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexGrow: 1,
    justifyContent: 'space-between',
    backgroundColor: colors.hero,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
}));
