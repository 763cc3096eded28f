import Baby from 'lucide-react-native/icons/baby';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { Button } from '../../../ui/Button';
import { Stack } from '../../../ui/layout/Stack';
import { EmptyState } from '../../../ui/state/EmptyState';
import { AddChildDialog } from '../AddChildDialog';
import { useFamiliesMessages } from '../messages';

export function NoChildrenState(): ReactElement {
  const t = useFamiliesMessages();
  const common = useCommonMessages();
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
      <Button variant="plain" label={common('joinWithCode')} onPress={() => openScreen('Join')} />
      {isAdding && (
        <AddChildDialog
          onAdded={(childId) => openScreen('Enrol', { childId })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Stack>
  );
}
