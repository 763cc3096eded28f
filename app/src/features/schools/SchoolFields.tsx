import { TIME_ZONES, type SchoolInput } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useServices } from '../../services';
import { ChipsField } from '../../ui/form/ChoiceFields';
import { FieldFrame } from '../../ui/form/FieldFrame';
import { SelectField } from '../../ui/form/SelectField';
import { TextField } from '../../ui/form/TextField';
import type { SchemaForm } from '../../ui/form/useSchemaForm';
import { Stack } from '../../ui/layout/Stack';
import { Text } from '../../ui/Text';
import { LANGUAGE_OPTIONS } from '../auth/languageOptions';
import { useSchoolsMessages, useTimeZoneName } from './messages';

interface SchoolFieldsProps {
  form: SchemaForm<SchoolInput>;
  isTimeZoneLocked?: boolean;
}

export function SchoolFields({ form, isTimeZoneLocked }: SchoolFieldsProps): ReactElement {
  const t = useSchoolsMessages();
  const common = useCommonMessages();
  const getTimeZoneName = useTimeZoneName();
  const { locale } = useServices().platform;
  const timeZone = useWatch({ control: form.control, name: 'timeZone' });
  return (
    <Stack gap="lg">
      <TextField form={form} name="name" kind="name" label={t('name')} />
      <Stack gap="xs">
        <Text variant="secondary" isStrong>
          {t('currency')}
        </Text>
        <Text>{t('currencyName')}</Text>
      </Stack>
      <ChipsField
        form={form}
        name="language"
        label={common('language')}
        hint={t('languageHint')}
        options={LANGUAGE_OPTIONS}
      />
      {isTimeZoneLocked ? (
        <FieldFrame form={form} name="timeZone" label={t('timeZone')} hint={t('timeZoneLocked')}>
          {() => <Text>{getTimeZoneName(timeZone)}</Text>}
        </FieldFrame>
      ) : (
        <SelectField
          form={form}
          name="timeZone"
          label={t('timeZone')}
          hint={timeZone === locale.timeZone ? undefined : t('timeZoneHint')}
          options={TIME_ZONES.map((value) => ({ value, label: getTimeZoneName(value) }))}
        />
      )}
    </Stack>
  );
}
