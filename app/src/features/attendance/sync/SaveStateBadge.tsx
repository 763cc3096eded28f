import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { Badge, type BadgeProps } from '../../../ui/Badge';
import { useSyncMessages } from './messages';
import type { SaveState } from './useLocalSaveState';

const APPEARANCES: Record<SaveState, Omit<BadgeProps, 'label'>> = {
  draft: { icon: Pencil, tone: 'neutral' },
  unsent: { icon: Smartphone, tone: 'warning' },
  refused: { icon: CircleAlert, tone: 'negative' },
  sent: { icon: CloudCheck, tone: 'positive' },
};

export function SaveStateBadge({ state }: { state: SaveState }): ReactElement {
  const t = useSyncMessages();
  return <Badge {...APPEARANCES[state]} label={t(state)} />;
}
