import type { ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { Screen } from '../../../ui/screen/Screen';
import { QueryView } from '../../../ui/state/QueryView';
import { Text } from '../../../ui/Text';
import { useOperatorSettingsMessages } from './messages';
import { OperatorSection } from './OperatorSection';

export function OperatorSettingsScreen(): ReactElement {
  const t = useOperatorSettingsMessages();
  const query = useApiQuery('getOperatorSettings', {});
  return (
    <Screen title={t('title')}>
      <Text color="muted">{t('introduction')}</Text>
      <QueryView query={query}>
        {({ operators, isSandboxAllowed }) =>
          operators.map((setup) => (
            <OperatorSection key={setup.operator} setup={setup} isSandboxAllowed={isSandboxAllowed} />
          ))
        }
      </QueryView>
    </Screen>
  );
}
