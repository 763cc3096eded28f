import Baby from 'lucide-react-native/icons/baby';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { Button } from '../../../ui/Button';
import { Stack } from '../../../ui/layout/Stack';
import { EmptyState } from '../../../ui/state/EmptyState';
import { AddChildDialog } from '../AddChildDialog';
import { useFamiliesMessages } from '../messages';

export function NoChildrenState(): ReactElement {
  const t = useFamiliesMessages();
  const { openScreen } = useScreenNavigation();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Stack gap="none">
      <EmptyState
        icon={Baby}
        title={t('noChildrenTitle')}
        message={t('noChildrenMessage')}
        action={{ variant: 'filled', icon: Plus, label: t('addChild'), onPress: () => setIsAdding(true) }}
      />
      <Button variant="plain" label={t('joinWithCode')} onPress={() => openScreen('Join')} />
      {isAdding && (
        <AddChildDialog
          onAdded={(childId) => openScreen('Enrol', { childId })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Stack>
  );
}
