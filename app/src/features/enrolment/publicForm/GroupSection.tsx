import type { OpenGroup, PublicRequestInput } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { Button } from '../../../ui/Button';
import { SearchInput } from '../../../ui/controls/SearchInput';
import { FieldFrame } from '../../../ui/form/FieldFrame';
import type { SchemaForm } from '../../../ui/form/useSchemaForm';
import { Section } from '../../../ui/layout/Section';
import { Stack } from '../../../ui/layout/Stack';
import { List } from '../../../ui/list/List';
import { Text } from '../../../ui/Text';
import { useOpenGroupsMessages } from '../openGroups/messages';
import { OpenGroupRadio } from '../openGroups/OpenGroupRadio';
import { MAX_GROUPS_WITHOUT_SEARCH, searchGroups } from '../openGroups/searchGroups';
import { usePublicFormMessages } from './messages';

interface GroupListProps {
  groups: OpenGroup[];
  selectedGroup: OpenGroup | undefined;
}

function GroupRadioList({
  groups,
  selectedGroup,
  onSelect,
}: GroupListProps & { onSelect: (groupId: string) => void }): ReactElement {
  const groupsText = useOpenGroupsMessages();
  const common = useCommonMessages();
  const [search, setSearch] = useState('');
  const [visibleCount, setVisibleCount] = useState(MAX_GROUPS_WITHOUT_SEARCH);
  const isSearchable = groups.length > MAX_GROUPS_WITHOUT_SEARCH;
  const matches = isSearchable ? searchGroups(groups, search) : groups;
  return (
    <Stack gap="sm">
      {isSearchable && <SearchInput label={groupsText('searchGroups')} onSearch={setSearch} />}
      <View role="radiogroup" aria-label={common('group')}>
        <List>
          {matches.slice(0, visibleCount).map((group) => (
            <OpenGroupRadio
              key={group.id}
              group={group}
              isChecked={group === selectedGroup}
              onSelect={onSelect}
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

/** The list collapses to the chosen group, which brings the rest of the form into view. */
export function GroupSection({
  form,
  groups,
  selectedGroup,
}: GroupListProps & { form: SchemaForm<PublicRequestInput> }): ReactElement {
  const t = usePublicFormMessages();
  const common = useCommonMessages();
  const [isChanging, setIsChanging] = useState(false);
  const visibleGroups = selectedGroup && !isChanging ? [selectedGroup] : groups;
  return (
    <Section
      title={common('group')}
      action={
        visibleGroups.length < groups.length && (
          <Button variant="plain" label={t('changeGroup')} onPress={() => setIsChanging(true)} />
        )
      }
    >
      <FieldFrame form={form} name="groupId" label={common('group')} isLabelHidden>
        {({ onChange }) => (
          <GroupRadioList
            groups={visibleGroups}
            selectedGroup={selectedGroup}
            onSelect={(groupId) => {
              onChange(groupId);
              setIsChanging(false);
            }}
          />
        )}
      </FieldFrame>
    </Section>
  );
}
