import { seasonInput, type SeasonCopy } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useSchoolTime } from '../../session/useSchoolTime';
import { SwitchField } from '../../ui/form/ChoiceFields';
import { DateField } from '../../ui/form/DateField';
import { FormScreen } from '../../ui/form/FormScreen';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Columns } from '../../ui/layout/Columns';
import { Screen } from '../../ui/screen/Screen';
import { Text } from '../../ui/Text';
import { useClashConfirmation } from '../timetable/useClashConfirmation';
import { GroupCopyFields } from './GroupCopyFields';
import { useSeasonsMessages } from './messages';
import { getNextSchoolYear } from './seasonDefaults';
import { SeasonSummary } from './SeasonSummary';

function SeasonFormScreen({ onCreated }: { onCreated: (season: SeasonCopy) => void }): ReactElement {
  const t = useSeasonsMessages();
  const common = useCommonMessages();
  const write = useApiWrite();
  const runWithClashConfirmation = useClashConfirmation();
  const form = useSchemaForm({
    schema: seasonInput,
    defaultValues: { ...getNextSchoolYear(useSchoolTime().date), groups: [], includesChildren: true },
    onSubmit: (values) =>
      runWithClashConfirmation(async (allowsClashes) =>
        onCreated(await write('copySeason', { ...values, allowsClashes })),
      ),
  });
  return (
    <FormScreen title={t('title')} form={form} submitLabel={t('createSeason')}>
      <Text color="muted">{t('intro')}</Text>
      <Columns minColumnWidth={170}>
        <DateField form={form} name="firstDate" label={common('firstDate')} />
        <DateField form={form} name="lastDate" label={common('lastDate')} />
      </Columns>
      <SwitchField
        form={form}
        name="includesChildren"
        label={t('includesChildren')}
        hint={t('includesChildrenHint')}
      />
      <GroupCopyFields form={form} />
    </FormScreen>
  );
}

export function NewSeasonScreen(): ReactElement {
  const t = useSeasonsMessages();
  const [season, setSeason] = useState<SeasonCopy | null>(null);
  return season ? (
    <Screen title={t('title')}>
      <SeasonSummary season={season} />
    </Screen>
  ) : (
    <SeasonFormScreen onCreated={setSeason} />
  );
}
