import { POST_LIMITS, type PostEditInput, type QuestionInput } from '@attendance/contract';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button, IconButton } from '../../../ui/Button';
import { TextField } from '../../../ui/form/TextField';
import type { SchemaForm } from '../../../ui/form/useSchemaForm';
import { Card } from '../../../ui/layout/Card';
import { Row, Stack } from '../../../ui/layout/Stack';
import { spacing, typography } from '../../../ui/theme/tokens';
import { usePostFormMessages } from './messages';

export const EMPTY_QUESTION: QuestionInput = { text: '', options: ['', ''] };

const FIELD_LABEL_HEIGHT = typography.secondary.lineHeight + spacing.xs;

interface QuestionCardProps {
  form: SchemaForm<PostEditInput>;
  index: number;
  onRemove?: () => void;
}

function QuestionCard({ form, index, onRemove }: QuestionCardProps): ReactElement {
  const t = usePostFormMessages();
  const optionsName = `questions.${index}.options` as const;
  const options = useWatch({ control: form.control, name: optionsName }) ?? [];
  const label = t('question', { number: index + 1 });

  function setOptions(newOptions: string[]): void {
    form.setValue(optionsName, newOptions, { shouldDirty: true });
    form.clearErrors(optionsName);
  }

  return (
    <Card role="group" aria-label={label}>
      <TextField form={form} name={`questions.${index}.text`} label={label} />
      {options.map((_option, optionIndex) => (
        <Row key={optionIndex} gap="none" align="flex-start">
          <Stack fills>
            <TextField
              form={form}
              name={`${optionsName}.${optionIndex}`}
              label={t('option', { number: optionIndex + 1 })}
            />
          </Stack>
          {options.length > EMPTY_QUESTION.options.length && (
            <View style={{ marginTop: FIELD_LABEL_HEIGHT }}>
              <IconButton
                icon={X}
                color="muted"
                label={t('removeOption', { number: optionIndex + 1 })}
                onPress={() => setOptions(options.filter((_other, otherIndex) => otherIndex !== optionIndex))}
              />
            </View>
          )}
        </Row>
      ))}
      <Row justify="space-between">
        <Button
          variant="plain"
          icon={Plus}
          label={t('addOption')}
          isDisabled={options.length >= POST_LIMITS.optionCount}
          onPress={() => setOptions([...options, ''])}
        />
        {onRemove && (
          <IconButton
            icon={Trash}
            color="muted"
            label={t('removeQuestion', { number: index + 1 })}
            onPress={onRemove}
          />
        )}
      </Row>
    </Card>
  );
}

export function QuestionFields({ form }: { form: SchemaForm<PostEditInput> }): ReactElement {
  const t = usePostFormMessages();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'questions' });
  return (
    <Stack>
      {fields.map(({ id }, index) => (
        <QuestionCard
          key={id}
          form={form}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      <Button
        icon={Plus}
        label={t('addQuestion')}
        isDisabled={fields.length >= POST_LIMITS.questionCount}
        onPress={() => append(EMPTY_QUESTION)}
      />
    </Stack>
  );
}
