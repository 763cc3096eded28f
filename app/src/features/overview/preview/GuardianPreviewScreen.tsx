import type { ReactElement } from 'react';
import { Screen } from '../../../ui/screen/Screen';
import { Text } from '../../../ui/Text';
import { GuardianSearchList } from '../../families/GuardianSearchList';
import { usePreviewMessages } from './messages';
import { useStartPreview } from './useStartPreview';

export function GuardianPreviewScreen(): ReactElement {
  const t = usePreviewMessages();
  const startPreview = useStartPreview();
  return (
    <Screen
      title={t('title')}
      scrolls={false}
      toolbar={
        <Text variant="secondary" color="muted">
          {t('introduction')}
        </Text>
      }
    >
      <GuardianSearchList onSelect={startPreview} />
    </Screen>
  );
}
