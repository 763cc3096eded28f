import {
  MAX_BULK_DECISION_COUNT,
  REQUEST_FILTERS,
  type BulkApproval,
  type RequestFilter,
} from '@attendance/contract';
import Inbox from 'lucide-react-native/icons/inbox';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactElement } from 'react';
import { useApiPagedQuery } from '../../../api/useApiQuery';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { useSectionLabel } from '../../../navigation/sectionLabels';
import { useScreenNavigation, useScreenParams } from '../../../navigation/useScreenNavigation';
import { Button } from '../../../ui/Button';
import { FilterSelect } from '../../../ui/controls/FilterSelect';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { toggleItem } from '../../../ui/controls/toggleItem';
import { Row } from '../../../ui/layout/Stack';
import { PagedList } from '../../../ui/list/VirtualList';
import { HeaderButton } from '../../../ui/screen/HeaderButton';
import { Screen } from '../../../ui/screen/Screen';
import { Text } from '../../../ui/Text';
import { useGroupOptions } from '../../groups/useGroupOptions';
import { BulkActions } from './BulkActions';
import { BulkApprovalNotice } from './BulkApprovalNotice';
import { useRequestsMessages } from './messages';
import { RequestDialog } from './RequestDialog';
import { RequestRow } from './RequestRow';

export function RequestsScreen(): ReactElement {
  const t = useRequestsMessages();
  const getSectionLabel = useSectionLabel();
  const common = useCommonMessages();
  const { openScreen, setParams } = useScreenNavigation();
  const { groupId = null, filter: filterParam } = useScreenParams<'Requests'>();
  const groupOptions = useGroupOptions();
  const filter = REQUEST_FILTERS.find((name) => name === filterParam) ?? 'open';
  const [openedId, setOpenedId] = useState<string | null>(null);
  // Null outside selection mode.
  const [checkedIds, setCheckedIds] = useState<string[] | null>(null);
  const [approval, setApproval] = useState<BulkApproval | null>(null);
  const query = useApiPagedQuery('listEnrolmentRequests', { filter, groupId });

  const requests = query.data?.items ?? [];
  const openedRequest = requests.find(({ id }) => id === openedId);
  // A request that a filter hides, or that another admin has closed, is no longer selected.
  const selectedIds = requests.map(({ id }) => id).filter((id) => checkedIds?.includes(id));

  function changeFilter(nextFilter: RequestFilter): void {
    setParams({ filter: nextFilter });
    setOpenedId(null);
    setCheckedIds(null);
  }

  async function selectAll(): Promise<void> {
    let result = query;
    while (result.hasNextPage && (result.data?.items.length ?? 0) < MAX_BULK_DECISION_COUNT) {
      result = await result.fetchNextPage({ throwOnError: true });
    }
    setCheckedIds((result.data?.items ?? []).slice(0, MAX_BULK_DECISION_COUNT).map(({ id }) => id));
  }

  const toolbar = (
    <>
      <SegmentedControl
        label={common('status')}
        options={REQUEST_FILTERS.map((value) => ({ value, label: t(value) }))}
        value={filter}
        onChange={changeFilter}
      />
      <Row wraps justify="space-between">
        <FilterSelect
          label={common('group')}
          options={groupOptions}
          value={groupId}
          onChange={(id) => setParams({ groupId: id ?? undefined })}
        />
        {checkedIds && (
          <Button variant="plain" label={common('cancel')} onPress={() => setCheckedIds(null)} />
        )}
        {!checkedIds && filter !== 'closed' && requests.length > 1 && (
          <Button variant="plain" label={t('select')} onPress={() => setCheckedIds([])} />
        )}
      </Row>
      {approval && <BulkApprovalNotice approval={approval} onClose={() => setApproval(null)} />}
    </>
  );
  const selectionFooter = checkedIds && (
    <>
      <Row wraps justify="space-between">
        <Text isStrong aria-live="polite">
          {t('selectedCount', { count: selectedIds.length })}
        </Text>
        <Button variant="plain" label={common('selectAll')} onPress={selectAll} />
      </Row>
      {selectedIds.length > 0 && (
        <BulkActions requestIds={selectedIds} onApproved={setApproval} onDone={() => setCheckedIds(null)} />
      )}
    </>
  );

  return (
    <Screen
      title={getSectionLabel('Requests')}
      scrolls={false}
      actions={
        <HeaderButton icon={QrCode} label={t('enrolmentLink')} onPress={() => openScreen('EnrolmentLink')} />
      }
      toolbar={toolbar}
      footer={selectionFooter}
    >
      <PagedList
        query={query}
        getKey={({ id }) => id}
        renderRow={(request) => (
          <RequestRow
            request={request}
            isChecked={checkedIds?.includes(request.id)}
            onPress={() =>
              checkedIds ? setCheckedIds(toggleItem(checkedIds, request.id)) : setOpenedId(request.id)
            }
          />
        )}
        empty={{
          icon: Inbox,
          title: t('emptyTitle'),
          message: t('emptyMessage'),
          action: { label: t('shareLink'), onPress: () => openScreen('EnrolmentLink') },
        }}
      />
      {openedRequest && <RequestDialog request={openedRequest} onClose={() => setOpenedId(null)} />}
    </Screen>
  );
}
