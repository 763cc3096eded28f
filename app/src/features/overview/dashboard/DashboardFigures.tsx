import type { Dashboard } from '@attendance/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPercent, useFormatters } from '../../../i18n/useFormatters';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { HeroCard } from '../../../ui/layout/Card';
import { Columns } from '../../../ui/layout/Columns';
import { Text } from '../../../ui/Text';
import { size, spacing } from '../../../ui/theme/tokens';
import { useLayout } from '../../../ui/theme/useLayout';
import { Touchable } from '../../../ui/Touchable';
import { useDashboardMessages } from './messages';

interface FigureProps {
  label: string;
  value: string;
  variant: 'figure' | 'title';
  isHighlighted?: boolean;
  onPress: () => void;
}

function Figure({ label, value, variant, isHighlighted, onPress }: FigureProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.figure}>
      <Text variant="secondary" color="onHeroMuted">
        {label}
      </Text>
      <Text variant={variant} color={isHighlighted ? 'highlight' : 'onHero'}>
        {value}
      </Text>
    </Touchable>
  );
}

export function DashboardFigures({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const t = useDashboardMessages();
  const { formatAmount } = useFormatters();
  const { openScreen } = useScreenNavigation();
  const { hasSidebar, gutter } = useLayout();
  const { monthRevenue, attendancePercent, pendingRequestCount, trialDaysLeft } = dashboard;
  const variant = hasSidebar ? 'figure' : 'title';
  return (
    <HeroCard style={[styles.card, { padding: gutter }]}>
      <Figure
        variant="figure"
        label={t('revenue')}
        value={formatAmount(monthRevenue)}
        onPress={() => openScreen('Billing', { view: 'payments' })}
      />
      <View style={styles.otherFigures}>
        <Columns minColumnWidth={120} gap="lg">
          <Figure
            variant={variant}
            label={t('attendance')}
            value={formatPercent(attendancePercent)}
            onPress={() => openScreen('GroupAttendance')}
          />
          <Figure
            variant={variant}
            label={t('pendingRequests')}
            value={String(pendingRequestCount)}
            isHighlighted={pendingRequestCount > 0}
            onPress={() => openScreen('Requests')}
          />
          {trialDaysLeft !== null && (
            <Figure
              variant={variant}
              label={t('trial')}
              value={trialDaysLeft > 0 ? t('trialDaysLeft', { count: trialDaysLeft }) : t('trialEnded')}
              onPress={() => openScreen('Trial')}
            />
          )}
        </Columns>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  otherFigures: { flexGrow: 4, flexShrink: 1, flexBasis: size.column },
  figure: { flexGrow: 1, flexShrink: 1, justifyContent: 'space-between', minHeight: size.target },
});
