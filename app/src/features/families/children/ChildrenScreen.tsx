import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { Screen } from '../../../ui/screen/Screen';
import { QueryView } from '../../../ui/state/QueryView';
import { AddChildDialog } from '../AddChildDialog';
import { useFamiliesMessages } from '../messages';
import { ChildRow } from './ChildRow';
import { NoChildrenState } from './NoChildrenState';

export function ChildrenScreen(): ReactElement {
  const t = useFamiliesMessages();
  const { openScreen } = useScreenNavigation();
  const query = useApiQuery('listOwnChildren', {}, { isPersisted: true });
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen title={t('children')}>
      <QueryView query={query}>
        {(children) =>
          children.length === 0 ? (
            <NoChildrenState />
          ) : (
            <List>
              {children.map((child) => (
                <ChildRow key={child.id} child={child} />
              ))}
              <ListRow icon={Plus} title={t('addChild')} onPress={() => setIsAdding(true)} />
            </List>
          )
        }
      </QueryView>
      {isAdding && (
        <AddChildDialog
          onAdded={(childId) => openScreen('ChildProfile', { childId })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
