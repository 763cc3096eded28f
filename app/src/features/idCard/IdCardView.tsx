import type { Role } from '@attendance/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useServices } from '../../services';
import { useMembership } from '../../session/useSession';
import { Avatar } from '../../ui/Avatar';
import { HeroCard } from '../../ui/layout/Card';
import { Stack } from '../../ui/layout/Stack';
import { Text } from '../../ui/Text';
import { radius, spacing } from '../../ui/theme/tokens';
import { createThemedStyles } from '../../ui/theme/useTheme';

interface IdCardViewProps {
  name: string;
  role: Role;
  photoPath: string | null | undefined;
  /** The lower part of the card. */
  children?: ReactNode;
}

/** A lanyard badge: the school, the holder, a role stripe and room for a code. */
export function IdCardView({ name, role, photoPath, children }: IdCardViewProps): ReactElement {
  const common = useCommonMessages();
  const styles = useStyles();
  const { serverUrl } = useServices().platform;
  const { schoolName } = useMembership();
  return (
    <HeroCard style={styles.card}>
      <View style={styles.lanyardSlot} />
      <Stack style={styles.section}>
        <View style={styles.photoFrame}>
          <Avatar name={name} size={88} photoUrl={photoPath && serverUrl + photoPath} />
        </View>
        <Stack gap="xs">
          <Text variant="title" color="onHero" headingLevel={2} align="center">
            {name}
          </Text>
          <Text variant="secondary" color="onHeroMuted" align="center">
            {schoolName}
          </Text>
        </Stack>
      </Stack>
      <View style={styles.roleStripe}>
        <Text isStrong color="onHighlight" align="center" style={styles.roleText}>
          {common(role)}
        </Text>
      </View>
      <Stack style={styles.section}>{children}</Stack>
    </HeroCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { alignSelf: 'center', width: '100%', maxWidth: 360, padding: 0, gap: 0, borderRadius: radius.sheet },
  lanyardSlot: {
    alignSelf: 'center',
    width: 64,
    height: 12,
    marginTop: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
  section: { padding: spacing.lg },
  photoFrame: { alignSelf: 'center', padding: 3, borderRadius: radius.pill, backgroundColor: colors.onHero },
  roleStripe: { paddingVertical: spacing.sm, backgroundColor: colors.highlight },
  roleText: { textTransform: 'uppercase', letterSpacing: 3 },
}));
