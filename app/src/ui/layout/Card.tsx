import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { TrackLines } from './TrackLines';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

/** The one dark panel of a screen. Its content uses the `onHero` colours and the `highlight` button. */
export function HeroCard({ style, children, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <Card {...props} style={[styles.hero, style]}>
      <TrackLines />
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: radius.card, padding: spacing.lg, gap: spacing.md },
  hero: { backgroundColor: colors.hero, overflow: 'hidden' },
}));
