import { formatColumnsOption, type TableLayout, type TableOptions } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { joinDetails } from '../../i18n/useFormatters';
import { Badge } from '../../ui/Badge';
import type { Option } from '../../ui/controls/option';
import { OptionPicker } from '../../ui/controls/OptionPicker';
import { Section } from '../../ui/layout/Section';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { useSpreadsheetsMessages } from './messages';
import { useColumnName } from './useColumnName';

export interface ColumnsProps {
  layout: TableLayout;
  fieldOptions: readonly Option<string>[];
  /** The admin's overrides. They are ahead of `layout` while the next preview is loading. */
  options: Partial<TableOptions>;
  onChange: (changedOptions: Partial<TableOptions>) => void;
}

export function ColumnList({ layout, fieldOptions, options, onChange }: ColumnsProps): ReactElement {
  const t = useSpreadsheetsMessages();
  const getColumnName = useColumnName();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const fields = options.columns?.split(',') ?? layout.columns.map(({ field }) => field);

  function findFieldOption(columnIndex: number): Option<string> | undefined {
    return fieldOptions.find(({ value }) => value === fields[columnIndex]);
  }

  function assignField(columnIndex: number, assignedField: string | null): void {
    const nextFields = fields.map((field) => (field === assignedField ? null : field));
    nextFields[columnIndex] = assignedField;
    onChange({ columns: formatColumnsOption(nextFields) });
  }

  return (
    <>
      <List>
        {layout.columns.map(({ heading, samples }, index) => {
          const label = findFieldOption(index)?.label;
          return (
            <ListRow
              key={index}
              title={getColumnName(heading, index)}
              subtitle={joinDetails(...samples)}
              onPress={() => setEditedIndex(index)}
            >
              <Badge label={label ?? t('skippedColumn')} tone={label ? 'accent' : 'neutral'} />
            </ListRow>
          );
        })}
      </List>
      {editedIndex !== null && (
        <OptionPicker
          title={getColumnName(layout.columns[editedIndex]?.heading ?? '', editedIndex)}
          options={[{ value: null, label: t('skipColumn') }, ...fieldOptions]}
          selectedValues={[findFieldOption(editedIndex)?.value ?? null]}
          onSelect={(field) => assignField(editedIndex, field)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}

/** The column assignment shown in the screen, for a file that lacks a required field. */
export function ColumnsSection(props: ColumnsProps): ReactElement {
  const t = useSpreadsheetsMessages();
  return (
    <Section title={t('columns')} description={t('columnsHint')}>
      <ColumnList {...props} />
    </Section>
  );
}
