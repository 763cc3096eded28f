import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useCommonMessages } from '../../i18n/commonMessages';
import { IconButton } from '../Button';
import { Icon, type IconSource } from '../Icon';
import { List } from '../list/List';
import { ListRow } from '../list/ListRow';
import type { PressHandler } from '../useAsyncAction';
import { Dialog } from './Dialog';

interface MenuAction {
  label: string;
  icon: IconSource;
  onPress: PressHandler;
  isDestructive?: boolean;
}

interface ActionMenuProps {
  /** The name of the object that the actions apply to. */
  title: string;
  actions: (MenuAction | false)[];
}

export function ActionMenu({ title, actions }: ActionMenuProps): ReactElement {
  const common = useCommonMessages();
  const [isOpen, setIsOpen] = useState(false);

  function selectAction({ onPress }: MenuAction): unknown {
    setIsOpen(false);
    return onPress();
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        color="muted"
        label={common('moreActions', { name: title })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={title} onClose={() => setIsOpen(false)}>
          <List>
            {actions
              .filter((action) => action !== false)
              .map((action) => (
                <ListRow
                  key={action.label}
                  title={action.label}
                  leading={<Icon source={action.icon} color={action.isDestructive ? 'negative' : 'accent'} />}
                  onPress={() => selectAction(action)}
                />
              ))}
          </List>
        </Dialog>
      )}
    </>
  );
}
