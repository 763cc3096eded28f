import { MAX_COPIED_GROUP_COUNT, type GroupSummary, type SeasonInput } from '@attendance/contract';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useApiQuery } from '../../api/useApiQuery';
import { useCommonMessages } from '../../i18n/commonMessages';
import { Button } from '../../ui/Button';
import { OptionPicker } from '../../ui/controls/OptionPicker';
import { AmountField } from '../../ui/form/ParsedField';
import { TextField } from '../../ui/form/TextField';
import type { SchemaForm } from '../../ui/form/useSchemaForm';
import { Card } from '../../ui/layout/Card';
import { Columns } from '../../ui/layout/Columns';
import { Section } from '../../ui/layout/Section';
import { Notice } from '../../ui/Notice';
import { useGroupOptions } from '../groups/useGroupOptions';
import { useSeasonsMessages } from './messages';
import { suggestGroupName } from './seasonDefaults';

export function GroupCopyFields({ form }: { form: SchemaForm<SeasonInput> }): ReactElement {
  const t = useSeasonsMessages();
  const common = useCommonMessages();
  const { data: groups = [] } = useApiQuery('listGroups', {});
  const options = useGroupOptions();
  const { fields: copies, append, remove } = useFieldArray({ control: form.control, name: 'groups' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const copiedIds = copies.map(({ groupId }) => groupId);
  const otherGroups = groups.filter(({ id }) => !copiedIds.includes(id));
  const isCountInvalid = copies.length === 0 || copies.length > MAX_COPIED_GROUP_COUNT;
  const canAddAll = otherGroups.length > 0 && groups.length <= MAX_COPIED_GROUP_COUNT;

  function addCopies(sources: GroupSummary[]): void {
    const dates = form.getValues();
    append(
      sources.map(({ id, name, monthlyPrice }) => ({
        groupId: id,
        name: suggestGroupName(name, dates),
        monthlyPrice,
      })),
      { shouldFocus: false },
    );
  }

  function toggleGroup(groupId: string): void {
    if (copiedIds.includes(groupId)) {
      remove(copiedIds.indexOf(groupId));
    } else {
      addCopies(groups.filter(({ id }) => id === groupId));
    }
  }

  return (
    <Section
      title={common('groups')}
      action={
        canAddAll && <Button variant="plain" label={t('allGroups')} onPress={() => addCopies(otherGroups)} />
      }
    >
      {form.formState.isSubmitted && isCountInvalid && (
        <Notice tone="negative" title={t('groupCountRange', { max: MAX_COPIED_GROUP_COUNT })} />
      )}
      <Button icon={ListChecks} label={t('chooseGroups')} onPress={() => setIsPickerOpen(true)} />
      {copies.map(({ id, groupId }, index) => {
        const source = options.find(({ value }) => value === groupId);
        return (
          <Card key={id} role="group" aria-label={source?.label}>
            <Section title={source?.label ?? ''} description={source?.description ?? undefined} />
            <Columns minColumnWidth={200}>
              <TextField form={form} name={`groups.${index}.name`} label={t('newName')} />
              <AmountField form={form} name={`groups.${index}.monthlyPrice`} label={t('monthlyPrice')} />
            </Columns>
          </Card>
        );
      })}
      {isPickerOpen && (
        <OptionPicker
          isMultiple
          title={common('groups')}
          options={options}
          selectedValues={copiedIds}
          onSelect={toggleGroup}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
