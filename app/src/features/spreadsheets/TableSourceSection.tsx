import { TABLE_ENCODINGS, type TableLayout } from '@attendance/contract';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import { useCommonMessages } from '../../i18n/commonMessages';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { Text } from '../../ui/Text';
import { ColumnsRow } from './ColumnsRow';
import type { ColumnsProps } from './ColumnsSection';
import { useSpreadsheetsMessages } from './messages';
import { RowListDialog } from './RowListDialog';
import { SelectRow } from './SelectRow';
import type { TableFile } from './useTableFile';

const ENCODING_OPTIONS = TABLE_ENCODINGS.map((value) => ({ value, label: value }));
const ENCODING_SAMPLE_WORD_COUNT = 3;

interface TableSourceSectionProps extends ColumnsProps {
  file: TableFile;
  onChooseFile: () => Promise<void>;
}

/** Lists words with non-ASCII letters, which are the ones that a wrong encoding garbles. */
function buildEncodingSample({ columns }: TableLayout): string {
  const words = columns.flatMap(({ samples }) => samples.join(' ').split(' '));
  const nonAsciiWords = new Set(words.filter((word) => /[\u0080-\uffff]/.test(word)));
  return [...nonAsciiWords].slice(0, ENCODING_SAMPLE_WORD_COUNT).join(', ');
}

/** Shows how a file was read, and lets the admin correct its sheet, encoding and columns. */
export function TableSourceSection({
  file,
  onChooseFile,
  ...columnsProps
}: TableSourceSectionProps): ReactElement {
  const t = useSpreadsheetsMessages();
  const common = useCommonMessages();
  const [areIgnoredRowsOpen, setAreIgnoredRowsOpen] = useState(false);
  const { layout, onChange } = columnsProps;
  const sample = buildEncodingSample(layout);
  return (
    <>
      <List>
        <ListRow
          leading={<IconTile icon={FileSpreadsheet} tone="positive" />}
          title={file.name}
          subtitle={t('rows', { count: layout.rowCount })}
          actions={
            <Button
              variant="plain"
              label={common('change')}
              accessibilityLabel={t('changeFile')}
              onPress={onChooseFile}
            />
          }
        />
        {layout.sheetNames.length > 1 && (
          <SelectRow
            label={t('sheet')}
            options={layout.sheetNames.map((label, value) => ({ value, label }))}
            value={layout.sheetIndex}
            onChange={(sheetIndex) => onChange({ sheetIndex, columns: null })}
          />
        )}
        {layout.encoding !== null && (
          <SelectRow
            label={t('encoding')}
            hint={sample ? t('encodingHint', { sample }) : undefined}
            options={ENCODING_OPTIONS}
            value={layout.encoding}
            onChange={(encoding) => onChange({ encoding })}
          />
        )}
        <ColumnsRow {...columnsProps} />
        {layout.ignoredRows.length > 0 && (
          <ListRow
            title={t('ignoredRows')}
            trailing={<Text color="muted">{layout.ignoredRows.length}</Text>}
            onPress={() => setAreIgnoredRowsOpen(true)}
          />
        )}
      </List>
      {areIgnoredRowsOpen && (
        <RowListDialog
          title={t('ignoredRows')}
          items={layout.ignoredRows}
          renderRow={({ rowNumber, text }) => <ListRow title={t('row', { rowNumber })} subtitle={text} />}
          onClose={() => setAreIgnoredRowsOpen(false)}
        />
      )}
    </>
  );
}
