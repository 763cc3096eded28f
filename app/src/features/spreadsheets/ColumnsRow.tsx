import { useState, type ReactElement } from 'react';
import { useCommonMessages } from '../../i18n/commonMessages';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/list/ListRow';
import { Dialog } from '../../ui/overlay/Dialog';
import { Text } from '../../ui/Text';
import { ColumnList, type ColumnsProps } from './ColumnsSection';
import { useSpreadsheetsMessages } from './messages';
import { useColumnName } from './useColumnName';

/** Summarizes the column assignment and opens it in a dialog. */
export function ColumnsRow(props: ColumnsProps): ReactElement {
  const t = useSpreadsheetsMessages();
  const common = useCommonMessages();
  const getColumnName = useColumnName();
  const [isOpen, setIsOpen] = useState(false);
  const { columns } = props.layout;
  const assignedCount = columns.filter(({ field }) => field !== null).length;
  const skippedNames = columns.flatMap(({ heading, field, samples }, index) =>
    field === null && samples.length > 0 ? [getColumnName(heading, index)] : [],
  );
  return (
    <>
      <ListRow
        title={t('columns')}
        subtitle={skippedNames.length > 0 ? t('skippedColumns', { names: skippedNames.join(', ') }) : null}
        trailing={
          <Text color="muted">{t('assignedColumns', { assignedCount, totalCount: columns.length })}</Text>
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t('columns')}
          onClose={() => setIsOpen(false)}
          footer={<Button variant="filled" label={common('done')} onPress={() => setIsOpen(false)} />}
        >
          <Text color="muted">{t('columnsHint')}</Text>
          <ColumnList {...props} />
        </Dialog>
      )}
    </>
  );
}
