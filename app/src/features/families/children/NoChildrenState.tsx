import Baby from 'lucide-react-native/icons/baby';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../../ui/state/EmptyState';
import { AddChildDialog } from '../AddChildDialog';
import { useFamiliesMessages } from '../messages';

export function NoChildrenState(): ReactElement {
  const t = useFamiliesMessages();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <EmptyState
        icon={Baby}
        title={t('noChildrenTitle')}
        message={t('noChildrenMessage')}
        action={{ variant: 'filled', icon: Plus, label: t('addChild'), onPress: () => setIsAdding(true) }}
      />
      {isAdding && <AddChildDialog onClose={() => setIsAdding(false)} />}
    </>
  );
}
