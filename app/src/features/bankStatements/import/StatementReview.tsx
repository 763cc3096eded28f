import {
  STATEMENT_FIELDS,
  type ApiResult,
  type StatementOptions,
  type StatementPreview,
} from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { Button } from '../../../ui/Button';
import { toggleItem } from '../../../ui/controls/toggleItem';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/screen/Screen';
import { ColumnsSection } from '../../spreadsheets/ColumnsSection';
import { TablePreviewView } from '../../spreadsheets/TablePreviewView';
import { TableSourceSection } from '../../spreadsheets/TableSourceSection';
import type { TableFile } from '../../spreadsheets/useTableFile';
import { useTablePreview } from '../../spreadsheets/useTablePreview';
import { useTransferMessages } from '../messages';
import { useStatementFieldName, useStatementMessages } from './messages';
import { StatementResult } from './StatementResult';
import { TransferSections } from './TransferSections';

interface StatementReviewProps {
  file: TableFile;
  onChooseFile: () => Promise<void>;
}

export function StatementReview({ file, onChooseFile }: StatementReviewProps): ReactElement {
  const t = useStatementMessages();
  const transferText = useTransferMessages();
  const getFieldName = useStatementFieldName();
  const write = useApiWrite();
  const [options, setOptions] = useState<Partial<StatementOptions>>({});
  // Keeps the columns on screen after the last required one is assigned, for the optional ones.
  const [isAssigningColumns, setIsAssigningColumns] = useState(false);
  const [deferredRows, setDeferredRows] = useState<number[]>([]);
  const [result, setResult] = useState<ApiResult<'importStatement'> | null>(null);
  const query = useTablePreview('previewStatementImport', options, file);
  const missingFields = query.data?.missingFields ?? [];
  const showsColumns = isAssigningColumns || missingFields.length > 0;
  const fieldOptions = STATEMENT_FIELDS.map((value) => ({ value, label: getFieldName(value) }));

  function changeOptions(changedOptions: Partial<StatementOptions>): void {
    setOptions({ ...options, ...changedOptions });
    setIsAssigningColumns(showsColumns);
    setDeferredRows([]);
  }

  async function importStatement(): Promise<void> {
    setResult(await write('importStatement', { ...options, deferredRows: deferredRows.join() }, file.bytes));
  }

  function renderFooter({ booked, linked, unassigned }: StatementPreview): ReactElement | null {
    if (showsColumns) {
      const isDisabled = query.isFetching || missingFields.length > 0;
      return (
        <Button
          variant="filled"
          label={t('columnsReady')}
          isDisabled={isDisabled}
          onPress={() => setIsAssigningColumns(false)}
        />
      );
    }
    if (booked.count + linked.count + unassigned.count === 0) {
      return null;
    }
    const count = booked.count - deferredRows.length;
    const label = count > 0 ? transferText('bookTransfers', { count }) : t('importTransfers');
    return <Button variant="filled" label={label} isDisabled={query.isFetching} onPress={importStatement} />;
  }

  function renderPreview(preview: StatementPreview): ReactElement {
    const columnsProps = { layout: preview.layout, fieldOptions, options, onChange: changeOptions };
    const names = missingFields.map((field) => getFieldName(field).toLowerCase()).join(', ');
    return (
      <>
        {missingFields.length > 0 && (
          <Notice title={t('missingColumns')} message={t('missingColumnsHint', { names })} />
        )}
        {showsColumns ? (
          <ColumnsSection {...columnsProps} />
        ) : (
          <TransferSections
            preview={preview}
            dateOrder={options.dateOrder ?? null}
            deferredRows={deferredRows}
            onDateOrderChange={(dateOrder) => changeOptions({ dateOrder })}
            onToggleRow={(rowNumber) => setDeferredRows(toggleItem(deferredRows, rowNumber))}
          />
        )}
        <TableSourceSection {...columnsProps} file={file} onChooseFile={onChooseFile} />
      </>
    );
  }

  if (result) {
    return <StatementResult result={result} problems={query.data?.problems ?? []} />;
  }
  return (
    <Screen title={t('title')} subtitle={file.name} footer={query.isSuccess && renderFooter(query.data)}>
      <TablePreviewView query={query} file={file} onChooseFile={onChooseFile}>
        {renderPreview}
      </TablePreviewView>
    </Screen>
  );
}
