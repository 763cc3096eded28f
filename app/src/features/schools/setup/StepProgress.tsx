import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import School from 'lucide-react-native/icons/school';
import Shapes from 'lucide-react-native/icons/shapes';
import Users from 'lucide-react-native/icons/users';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from '../../../ui/Icon';
import { HeroCard } from '../../../ui/layout/Card';
import { Row } from '../../../ui/layout/Stack';
import { Text } from '../../../ui/Text';
import { radius, spacing } from '../../../ui/theme/tokens';
import { createThemedStyles } from '../../../ui/theme/useTheme';
import { useSetupMessages } from './messages';

export const SETUP_STEPS = ['school', 'locations', 'groups', 'schedule', 'people'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

const STEP_ICONS: Record<SetupStep, IconSource> = {
  school: School,
  locations: MapPin,
  groups: Shapes,
  schedule: CalendarDays,
  people: Users,
};

/** The five steps as a row of markers, above the description of the current one. */
export function StepProgress({ step }: { step: SetupStep }): ReactElement {
  const t = useSetupMessages();
  const styles = useStyles();
  const currentIndex = SETUP_STEPS.indexOf(step);
  return (
    <HeroCard>
      <Row aria-hidden gap="xs">
        {SETUP_STEPS.map((name, index) => (
          <Fragment key={name}>
            {index > 0 && <View style={[styles.connector, index <= currentIndex && styles.filled]} />}
            {index < currentIndex ? (
              <View style={[styles.marker, styles.completed]}>
                <Icon source={Check} color="highlight" />
              </View>
            ) : (
              <View style={[styles.marker, name === step && styles.filled]}>
                <Icon source={STEP_ICONS[name]} color={name === step ? 'onHighlight' : 'onHeroMuted'} />
              </View>
            )}
          </Fragment>
        ))}
      </Row>
      <Text color="onHero">{t(`${step}Description`)}</Text>
    </HeroCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: { padding: spacing.sm, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.onHeroMuted },
  connector: { flex: 1, height: 1, backgroundColor: colors.onHeroMuted },
  completed: { borderColor: colors.highlight },
  filled: { backgroundColor: colors.highlight, borderColor: colors.highlight },
}));
