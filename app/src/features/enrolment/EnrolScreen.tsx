import type { EnrolmentOptions } from '@attendance/contract';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { useCommonMessages } from '../../i18n/commonMessages';
import { joinDetails } from '../../i18n/useFormatters';
import { useSectionLabel } from '../../navigation/sectionLabels';
import { useScreenNavigation, useScreenParams } from '../../navigation/useScreenNavigation';
import { useMembership } from '../../session/useSession';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/controls/Chips';
import { SearchInput } from '../../ui/controls/SearchInput';
import { Section } from '../../ui/layout/Section';
import { Stack } from '../../ui/layout/Stack';
import { List } from '../../ui/list/List';
import { VirtualList } from '../../ui/list/VirtualList';
import { HeaderButton } from '../../ui/screen/HeaderButton';
import { QueryStatusScreen } from '../../ui/screen/QueryStatusScreen';
import { Screen } from '../../ui/screen/Screen';
import { EmptyState } from '../../ui/state/EmptyState';
import { getVisibleData } from '../../ui/state/QueryView';
import { Text } from '../../ui/Text';
import { AddChildDialog } from '../families/AddChildDialog';
import { ChildRequestRow } from './ChildRequestRow';
import { EnrolmentRow } from './enrolments/EnrolmentRow';
import { useEnrolmentMessages } from './messages';
import { EnrolmentClosedState } from './openGroups/EnrolmentClosedState';
import { useOpenGroupsMessages } from './openGroups/messages';
import { OpenGroupRadio } from './openGroups/OpenGroupRadio';
import { MAX_GROUPS_WITHOUT_SEARCH, searchGroups } from './openGroups/searchGroups';
import { useRequestEnrolment } from './useRequestEnrolment';

/** Narrows `options` to one child. The groups are those the child can apply to, the preselected one first. */
function selectChildOptions(
  options: EnrolmentOptions,
  childId: string | undefined,
  preselectedGroupId: string | null,
): EnrolmentOptions {
  const enrolments = options.enrolments.filter((enrolment) => enrolment.childId === childId);
  const requests = options.requests.filter((request) => request.childId === childId);
  const ownGroupIds = [...enrolments, ...requests].map(({ groupId }) => groupId);
  const groups = options.groups
    .filter(({ id }) => !ownGroupIds.includes(id))
    .sort(
      (first, second) => Number(second.id === preselectedGroupId) - Number(first.id === preselectedGroupId),
    );
  return { children: options.children, enrolments, requests, groups };
}

function LoadedEnrolScreen({ options }: { options: EnrolmentOptions }): ReactElement {
  const t = useEnrolmentMessages();
  const getSectionLabel = useSectionLabel();
  const common = useCommonMessages();
  const groupsText = useOpenGroupsMessages();
  const requestEnrolment = useRequestEnrolment();
  const params = useScreenParams<'Enrol'>();
  const { setParams } = useScreenNavigation();
  const { suggestedGroupId } = useMembership();
  const preselectedGroupId = params.groupId ?? suggestedGroupId;
  const [groupId, setGroupId] = useState(preselectedGroupId);
  const [search, setSearch] = useState('');
  const [isAddingChild, setIsAddingChild] = useState(false);

  const child = options.children.find(({ id }) => id === params.childId) ?? options.children[0];
  const { children, enrolments, requests, groups } = selectChildOptions(
    options,
    child?.id,
    preselectedGroupId,
  );
  const group = groups.find(({ id }) => id === groupId);
  const isOpen = options.groups.length > 0;

  const childChips = children.length > 1 && (
    <Chips
      label={common('child')}
      options={children.map(({ id, name }) => ({ value: id, label: name }))}
      value={child?.id}
      onChange={(childId) => setParams({ childId })}
    />
  );
  const addChildFooter = (
    <>
      <Text variant="secondary" color="muted" align="center">
        {t('addChildFirst')}
      </Text>
      <Button variant="filled" icon={Plus} label={t('addChild')} onPress={() => setIsAddingChild(true)} />
    </>
  );
  const requestFooter = child && group && (
    <>
      <Text variant="secondary" color="muted" align="center">
        {joinDetails(child.name, group.name)}
      </Text>
      <Button
        variant="filled"
        label={group.availableCount > 0 ? t('requestPlace') : groupsText('joinWaitingList')}
        onPress={() => requestEnrolment(child.id, group.id)}
      />
    </>
  );
  const listHeader = (
    <Stack gap="xl">
      {enrolments.length + requests.length > 0 && (
        <Section title={t('currentGroups')}>
          <List>
            {requests.map((request) => (
              <ChildRequestRow key={request.id} request={request} isChildNameHidden />
            ))}
            {enrolments.map((enrolment) => (
              <EnrolmentRow key={enrolment.id} enrolment={enrolment} />
            ))}
          </List>
        </Section>
      )}
      {isOpen && (
        <Section title={t('chooseGroup')}>
          {options.groups.length > MAX_GROUPS_WITHOUT_SEARCH && (
            <SearchInput label={groupsText('searchGroups')} onSearch={setSearch} />
          )}
        </Section>
      )}
    </Stack>
  );

  return (
    <Screen
      title={getSectionLabel('Enrol')}
      subtitle={children.length === 1 ? child?.name : null}
      scrolls={false}
      actions={
        child && <HeaderButton icon={UserPlus} label={t('addChild')} onPress={() => setIsAddingChild(true)} />
      }
      toolbar={childChips}
      footer={child ? requestFooter : addChildFooter}
    >
      <VirtualList
        header={listHeader}
        items={searchGroups(groups, search)}
        getKey={({ id }) => id}
        renderRow={(item) => <OpenGroupRadio group={item} isChecked={item === group} onSelect={setGroupId} />}
        emptyContent={
          isOpen ? <EmptyState icon={SearchX} title={t('noOtherGroups')} /> : <EnrolmentClosedState />
        }
      />
      {isAddingChild && (
        <AddChildDialog
          onAdded={(childId) => setParams({ childId })}
          onClose={() => setIsAddingChild(false)}
        />
      )}
    </Screen>
  );
}

export function EnrolScreen(): ReactElement {
  const getSectionLabel = useSectionLabel();
  const query = useApiQuery('getEnrolmentOptions', {});
  const options = getVisibleData(query);
  return options ? (
    <LoadedEnrolScreen options={options} />
  ) : (
    <QueryStatusScreen title={getSectionLabel('Enrol')} query={query} />
  );
}
