import type { GroupChoice, ImportedGroup } from '@attendance/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { joinDetails, useFormatters } from '../../../i18n/useFormatters';
import { Badge } from '../../../ui/Badge';
import { ListRow } from '../../../ui/list/ListRow';
import { GroupChoiceDialog } from './GroupChoiceDialog';
import { usePreviewMessages } from './messages';

interface ImportedGroupRowProps {
  group: ImportedGroup;
  onChoose: (choice: GroupChoice) => void;
}

export function ImportedGroupRow({ group, onChoose }: ImportedGroupRowProps): ReactElement {
  const t = usePreviewMessages();
  const { formatAmount } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const { name, childCount, target } = group;
  const monthlyPrice = target?.monthlyPrice ?? null;
  return (
    <>
      <ListRow
        title={target && target.name !== name ? `${name} → ${target.name}` : name}
        subtitle={joinDetails(
          t('groupChildren', { count: childCount }),
          monthlyPrice !== null && formatAmount(monthlyPrice),
        )}
        onPress={() => setIsOpen(true)}
      >
        {target === null && <Badge tone="warning" icon={TriangleAlert} label={t('chooseGroup')} />}
        {target?.id === null && <Badge tone="accent" label={t('newGroup')} />}
        {target?.monthlyPrice === null && <Badge tone="warning" icon={TriangleAlert} label={t('noPrice')} />}
        {target?.isCapacityRaised && (
          <Badge tone="warning" label={t('capacityRaised', { capacity: target.capacity })} />
        )}
      </ListRow>
      {isOpen && <GroupChoiceDialog group={group} onChoose={onChoose} onClose={() => setIsOpen(false)} />}
    </>
  );
}
