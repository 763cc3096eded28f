import type { TrialStatus } from '@attendance/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState, type ReactElement } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { useFormatters } from '../../i18n/useFormatters';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Card, HeroCard } from '../../ui/layout/Card';
import { Section } from '../../ui/layout/Section';
import { Row } from '../../ui/layout/Stack';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/screen/Screen';
import { QueryView } from '../../ui/state/QueryView';
import { Text } from '../../ui/Text';
import { ActivationDialog } from './ActivationDialog';
import { useTrialMessages } from './messages';

interface FeatureSectionProps {
  title: string;
  icon: ReactElement;
  features: string[];
}

function FeatureSection({ title, icon, features }: FeatureSectionProps): ReactElement {
  return (
    <Section title={title}>
      <Card>
        {features.map((feature) => (
          <Row key={feature} gap="md">
            {icon}
            <Text>{feature}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

function TrialDetails({ status }: { status: TrialStatus }): ReactElement {
  const t = useTrialMessages();
  const { formatDate, formatDateTime } = useFormatters();
  const [isRequesting, setIsRequesting] = useState(false);
  const { plan, daysLeft, lastDate, activationRequestedAt } = status;
  return (
    <>
      <HeroCard>
        <Text variant="figure" color="onHero" headingLevel={2}>
          {t(plan, { count: daysLeft ?? 0 })}
        </Text>
        <Text color="onHeroMuted">{t(`${plan}Detail`, { date: formatDate(lastDate) })}</Text>
        {plan !== 'active' && (
          <Button variant="highlight" label={t('requestActivation')} onPress={() => setIsRequesting(true)} />
        )}
      </HeroCard>
      {activationRequestedAt && (
        <Notice
          tone="positive"
          title={t('requested', { time: formatDateTime(activationRequestedAt) })}
          message={t('requestedMessage')}
        />
      )}
      {plan !== 'active' && (
        <>
          <FeatureSection
            title={t('continuing')}
            icon={<Icon source={CircleCheck} color="positive" />}
            features={[t('reading'), t('attendance'), t('payments'), t('revoking')]}
          />
          <FeatureSection
            title={t('paused')}
            icon={<Icon source={CirclePause} color="warning" />}
            features={[t('editing'), t('billing'), t('enrolment')]}
          />
        </>
      )}
      {isRequesting && <ActivationDialog onClose={() => setIsRequesting(false)} />}
    </>
  );
}

export function TrialScreen(): ReactElement {
  const t = useTrialMessages();
  const query = useApiQuery('getTrialStatus', {});
  return (
    <Screen title={t('title')}>
      <QueryView query={query}>{(status) => <TrialDetails status={status} />}</QueryView>
    </Screen>
  );
}
