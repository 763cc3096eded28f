import type { ClassSummary } from '@attendance/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { joinDetails } from '../../i18n/useFormatters';
import { Icon, type IconSource } from '../../ui/Icon';
import { HeroCard } from '../../ui/layout/Card';
import { Row, Stack } from '../../ui/layout/Stack';
import { Text } from '../../ui/Text';
import { ClassStatusBadges, hasStatusBadges } from '../timetable/ClassStatusBadges';

interface HeroDetail {
  icon: IconSource;
  text: string | null;
}

interface ClassHeroProps {
  item: ClassSummary;
  caption: string;
  title?: string;
  /** Lines under the location. Those without text are left out. */
  details: HeroDetail[];
  badge?: ReactNode;
  children?: ReactNode;
}

export function ClassHero({ item, caption, title, details, badge, children }: ClassHeroProps): ReactElement {
  const isCancelled = item.status === 'cancelled';
  const lines = [{ icon: MapPin, text: joinDetails(item.locationName, item.roomName) }, ...details];
  return (
    <HeroCard>
      <Stack gap="none">
        <Text variant="secondary" isStrong color="highlight">
          {caption}
        </Text>
        <Row wraps align="baseline">
          <Text variant="figure" color="onHero" isStruckThrough={isCancelled}>
            {item.startTime}
          </Text>
          <Text variant="heading" color="onHeroMuted">
            –
          </Text>
          <Text variant="heading" color="onHeroMuted" isStruckThrough={isCancelled}>
            {item.endTime}
          </Text>
        </Row>
        {title ? (
          <Text variant="heading" color="onHero" headingLevel={2}>
            {title}
          </Text>
        ) : null}
      </Stack>
      <Stack gap="xs">
        {lines
          .filter(({ text }) => text)
          .map(({ icon, text }, index) => (
            <Row key={index}>
              <Icon source={icon} color="onHeroMuted" size={16} />
              <Text variant="secondary" color="onHero">
                {text}
              </Text>
            </Row>
          ))}
      </Stack>
      {hasStatusBadges(item) || badge ? (
        <Row wraps gap="xs">
          <ClassStatusBadges item={item} />
          {badge}
        </Row>
      ) : null}
      {children}
    </HeroCard>
  );
}
