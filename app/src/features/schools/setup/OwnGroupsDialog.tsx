import { useState, type ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { useApiWrite } from '../../../api/useApiWrite';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { useAccount } from '../../../session/useSession';
import { Button } from '../../../ui/Button';
import { CheckRow } from '../../../ui/controls/CheckRow';
import { toggleItem } from '../../../ui/controls/toggleItem';
import { List } from '../../../ui/list/List';
import { Dialog } from '../../../ui/overlay/Dialog';
import { QueryView } from '../../../ui/state/QueryView';
import { Text } from '../../../ui/Text';
import { useSetupMessages } from './messages';

/** Gives the admin the teacher role, with the groups that they leave checked. */
export function OwnGroupsDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useSetupMessages();
  const common = useCommonMessages();
  const write = useApiWrite();
  const account = useAccount();
  const query = useApiQuery('listGroups', {});
  const [uncheckedIds, setUncheckedIds] = useState<string[]>([]);
  const unassignedGroups = query.data?.filter(({ teacherId }) => teacherId === null) ?? [];

  async function grantTeacherRole(): Promise<void> {
    const groupIds = unassignedGroups.map(({ id }) => id).filter((id) => !uncheckedIds.includes(id));
    await write('grantRole', { userId: account.id, role: 'teacher', groupIds });
    onClose();
  }

  return (
    <Dialog
      title={t('ownGroups')}
      onClose={onClose}
      footer={
        <Button variant="filled" label={common('save')} isDisabled={!query.data} onPress={grantTeacherRole} />
      }
    >
      <QueryView query={query}>
        {() => (
          <List>
            {unassignedGroups.map(({ id, name }) => (
              <CheckRow
                key={id}
                label={name}
                isChecked={!uncheckedIds.includes(id)}
                onChange={() => setUncheckedIds(toggleItem(uncheckedIds, id))}
              />
            ))}
          </List>
        )}
      </QueryView>
      <Text color="muted">{t('teachTooHint')}</Text>
    </Dialog>
  );
}
