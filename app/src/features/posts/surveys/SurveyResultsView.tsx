import { calculatePercent, type Post, type SurveyResults } from '@attendance/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { formatPercent } from '../../../i18n/useFormatters';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { Card } from '../../../ui/layout/Card';
import { Section } from '../../../ui/layout/Section';
import { Row, Stack } from '../../../ui/layout/Stack';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { ProgressBar } from '../../../ui/ProgressBar';
import { QueryView } from '../../../ui/state/QueryView';
import { Text } from '../../../ui/Text';
import { size } from '../../../ui/theme/tokens';
import { SurveyExportRow } from '../../exports/SurveyExportRow';
import { useSurveyMessages } from './messages';

interface QuestionResultsProps {
  question: SurveyResults['questions'][number];
  respondentCount: number;
}

function QuestionResults({ question, respondentCount }: QuestionResultsProps): ReactElement {
  const maxAnswerCount = Math.max(...question.options.map(({ answerCount }) => answerCount));
  return (
    <Card>
      <Text isStrong headingLevel={3}>
        {question.text}
      </Text>
      {question.options.map(({ text, answerCount }) => (
        <Stack key={text} gap="xs">
          <Row align="flex-end">
            <Text variant="secondary" style={{ flex: 1 }}>
              {text}
            </Text>
            <Text variant="secondary" isTabular color="muted">
              {answerCount}
            </Text>
            <Text variant="secondary" isStrong isTabular align="right" style={{ minWidth: size.target }}>
              {formatPercent(calculatePercent(answerCount, respondentCount))}
            </Text>
          </Row>
          <ProgressBar
            label={text}
            value={answerCount}
            max={respondentCount}
            tone={answerCount === maxAnswerCount ? 'accent' : 'neutral'}
          />
        </Stack>
      ))}
    </Card>
  );
}

export function SurveyResultsView({ post }: { post: Post }): ReactElement {
  const t = useSurveyMessages();
  const { openScreen } = useScreenNavigation();
  const query = useApiQuery('getSurveyResults', { postId: post.id });
  return (
    <QueryView query={query}>
      {({ questions, respondentCount, nonRespondentCount }) => (
        <Section title={t('results')} description={t('respondentCount', { count: respondentCount })}>
          <List>
            {nonRespondentCount > 0 && (
              <ListRow
                icon={Hourglass}
                title={t('nonRespondents')}
                subtitle={t('personCount', { count: nonRespondentCount })}
                onPress={() => openScreen('NonRespondents', { postId: post.id })}
              />
            )}
            {questions.map((question) => (
              <QuestionResults key={question.id} question={question} respondentCount={respondentCount} />
            ))}
            {respondentCount > 0 && <SurveyExportRow survey={post} />}
          </List>
        </Section>
      )}
    </QueryView>
  );
}
