import type { Post } from '@attendance/contract';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { capitalizeText, joinDetails, useFormatters } from '../../i18n/useFormatters';
import { useAudience } from '../../session/useSession';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { HeroCard } from '../../ui/layout/Card';
import { Row, Stack } from '../../ui/layout/Stack';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { LinkedText } from './LinkedText';
import { usePostsMessages } from './messages';
import { PostAttachment } from './PostAttachment';
import { PostMenu } from './PostMenu';
import { SurveyForm } from './surveys/SurveyForm';
import { SurveyResultsView } from './surveys/SurveyResultsView';

function PostHeading({ post }: { post: Post }): ReactElement {
  const t = usePostsMessages();
  const { formatDate } = useFormatters();
  const isAdmin = useAudience() === 'admin';
  return (
    <Stack gap="sm">
      <Row justify="space-between">
        <Text variant="title" headingLevel={2}>
          {post.title}
        </Text>
        {isAdmin && !post.isWithdrawn && <PostMenu post={post} />}
      </Row>
      <Row wraps>
        <Text variant="secondary" color="muted">
          {joinDetails(formatDate(post.publishedDate), post.isEdited && t('edited'))}
        </Text>
        {post.audience === 'all' && <Badge icon={Users} label={t('everyone')} />}
        {post.groups.map((group) => (
          <Badge key={group.id} icon={Users} label={group.name} />
        ))}
        {post.isSurveyClosed && <Badge icon={Lock} label={t('closed')} />}
        {post.surveyLastDate !== null && !post.isSurveyClosed && (
          <Badge
            tone="warning"
            icon={Clock}
            label={t('answerBy', { date: formatDate(post.surveyLastDate, 'short') })}
          />
        )}
      </Row>
    </Stack>
  );
}

function EventPanel({ post, date }: { post: Post; date: string }): ReactElement {
  const t = usePostsMessages();
  const { formatDate } = useFormatters();
  return (
    <HeroCard>
      <Stack gap="none">
        <Text isStrong color="onHeroMuted">
          {capitalizeText(formatDate(date, 'weekdayLong'))}
        </Text>
        <Text variant="figure" color="onHero">
          {post.eventTime ?? t('allDay')}
        </Text>
      </Stack>
      {post.eventPlace ? (
        <Row>
          <Icon source={MapPin} color="highlight" />
          <Text selectable color="onHero">
            {post.eventPlace}
          </Text>
        </Row>
      ) : null}
    </HeroCard>
  );
}

export function PostContent({ post }: { post: Post }): ReactElement {
  const t = usePostsMessages();
  const isAdmin = useAudience() === 'admin';
  const isSurvey = post.type === 'survey';
  return (
    <Stack gap="xl">
      {post.isWithdrawn && (
        <Notice tone="warning" icon={EyeOff} title={t('withdrawn')} message={t('withdrawnMessage')} />
      )}
      <PostHeading post={post} />
      {post.eventDate ? <EventPanel post={post} date={post.eventDate} /> : null}
      {post.body ? <LinkedText text={post.body} /> : null}
      {post.file && <PostAttachment key={post.file.id} postId={post.id} file={post.file} />}
      {isSurvey && isAdmin && <SurveyResultsView post={post} />}
      {/* Edited questions get new ids, which resets the form. */}
      {isSurvey && !isAdmin && <SurveyForm key={post.questions[0]?.id} post={post} />}
    </Stack>
  );
}
