import type { OpenGroup } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { Button } from '../../../ui/Button';
import { SearchInput } from '../../../ui/controls/SearchInput';
import { Stack } from '../../../ui/layout/Stack';
import { List } from '../../../ui/list/List';
import { Text } from '../../../ui/Text';
import { useOpenGroupsMessages } from '../openGroups/messages';
import { OpenGroupRadio } from '../openGroups/OpenGroupRadio';
import { MAX_GROUPS_WITHOUT_SEARCH, searchGroups } from '../openGroups/searchGroups';

interface GroupChoiceProps {
  label: string;
  groups: OpenGroup[];
  groupId: string | undefined;
  onChange: (groupId: string) => void;
}

/** A long list is searchable and shown in parts. The chosen group stays visible. */
export function GroupChoice({ label, groups, groupId, onChange }: GroupChoiceProps): ReactElement {
  const t = useOpenGroupsMessages();
  const common = useCommonMessages();
  const [search, setSearch] = useState('');
  const [visibleCount, setVisibleCount] = useState(MAX_GROUPS_WITHOUT_SEARCH);
  const matches = searchGroups(groups, search);
  const visibleMatches = matches.slice(0, visibleCount);
  const visibleGroups = groups.filter((group) => group.id === groupId || visibleMatches.includes(group));
  return (
    <Stack gap="sm">
      {groups.length > MAX_GROUPS_WITHOUT_SEARCH && (
        <SearchInput label={t('searchGroups')} onSearch={setSearch} />
      )}
      <View role="radiogroup" aria-label={label}>
        <List>
          {visibleGroups.map((group) => (
            <OpenGroupRadio
              key={group.id}
              group={group}
              isChecked={group.id === groupId}
              onSelect={onChange}
            />
          ))}
        </List>
      </View>
      {matches.length === 0 && <Text color="muted">{common('noResults')}</Text>}
      {matches.length > visibleCount && (
        <Button
          variant="plain"
          label={common('showMore')}
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
    </Stack>
  );
}
