import { AUDIT_KINDS, type AuditKind } from '@attendance/contract';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement } from 'react';
import { useApiPagedQuery } from '../../api/useApiQuery';
import { useCommonMessages } from '../../i18n/commonMessages';
import { Chips } from '../../ui/controls/Chips';
import { FilterBar } from '../../ui/controls/FilterBar';
import { PagedList } from '../../ui/list/VirtualList';
import { Screen } from '../../ui/screen/Screen';
import { AuditEventRow } from './AuditEventRow';
import { useAuditMessages } from './messages';

export function AuditLogScreen(): ReactElement {
  const t = useAuditMessages();
  const common = useCommonMessages();
  const [kind, setKind] = useState<AuditKind | null>(null);
  const query = useApiPagedQuery('listAuditEvents', { kind });
  const kindOptions = [
    { value: null, label: common('all') },
    ...AUDIT_KINDS.map((value) => ({ value, label: t(value) })),
  ];
  return (
    <Screen title={t('title')} scrolls={false}>
      <PagedList
        query={query}
        header={
          <FilterBar>
            <Chips label={t('kind')} options={kindOptions} value={kind} onChange={setKind} />
          </FilterBar>
        }
        getKey={(event) => String(event.id)}
        renderRow={(event) => <AuditEventRow event={event} />}
        empty={{ icon: ScrollText, title: t('emptyTitle'), message: t('emptyMessage') }}
      />
    </Screen>
  );
}
