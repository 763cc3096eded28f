import { IMPORT_ANSWERS, type ImportAnswer, type ImportQuestion } from '@attendance/contract';
import type { ReactElement } from 'react';
import { CheckRow } from '../../../ui/controls/CheckRow';
import { Section } from '../../../ui/layout/Section';
import { Stack } from '../../../ui/layout/Stack';
import { List } from '../../../ui/list/List';
import { useSpreadsheetsMessages } from '../../spreadsheets/messages';
import { useQuestionMessages } from './questionMessages';

interface QuestionSectionProps {
  question: ImportQuestion;
  selectedAnswer: ImportAnswer | null | undefined;
  onSelect: (answer: ImportAnswer) => void;
}

export function QuestionSection({ question, selectedAnswer, onSelect }: QuestionSectionProps): ReactElement {
  const t = useQuestionMessages();
  const tableText = useSpreadsheetsMessages();
  const { name, rowNumber, childName, value } = question;
  const example = `${tableText('row', { rowNumber })}: ${childName}, ${t(`${name}Example`, { value })}`;
  return (
    <Section title={t(name)} description={example}>
      <Stack role="radiogroup" aria-label={t(name)}>
        <List>
          {IMPORT_ANSWERS[name].map((answer) => (
            <CheckRow
              key={answer}
              role="radio"
              label={t(answer)}
              isChecked={answer === selectedAnswer}
              onChange={() => onSelect(answer)}
            />
          ))}
        </List>
      </Stack>
    </Section>
  );
}
