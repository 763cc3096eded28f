import type { SurveyAnswer, SurveyQuestion } from '@attendance/contract';
import type { ReactElement } from 'react';
import type { DefaultValues } from 'react-hook-form';
import { View } from 'react-native';
import { CheckRow } from '../../../ui/controls/CheckRow';
import { FieldFrame } from '../../../ui/form/FieldFrame';
import type { SchemaForm } from '../../../ui/form/useSchemaForm';
import { Section } from '../../../ui/layout/Section';
import { List } from '../../../ui/list/List';

type AnswerValues = { answers: SurveyAnswer[] };

interface AnswerFieldsProps {
  form: SchemaForm<AnswerValues>;
  questions: SurveyQuestion[];
  isDisabled?: boolean;
}

export function toAnswerValues(questions: SurveyQuestion[]): DefaultValues<AnswerValues> {
  return {
    answers: questions.map(({ id, optionIndex }) => ({
      questionId: id,
      optionIndex: optionIndex ?? undefined,
    })),
  };
}

export function AnswerFields({ form, questions, isDisabled }: AnswerFieldsProps): ReactElement[] {
  return questions.map(({ id, text, options }, questionIndex) => (
    <Section key={id} title={text}>
      <FieldFrame form={form} name={`answers.${questionIndex}.optionIndex`} label={text} isLabelHidden>
        {({ value, onChange }) => (
          <View role="radiogroup" aria-label={text}>
            <List>
              {options.map((option, optionIndex) => (
                <CheckRow
                  key={option}
                  role="radio"
                  label={option}
                  isChecked={value === optionIndex}
                  isDisabled={isDisabled}
                  onChange={() => onChange(optionIndex)}
                />
              ))}
            </List>
          </View>
        )}
      </FieldFrame>
    </Section>
  ));
}
