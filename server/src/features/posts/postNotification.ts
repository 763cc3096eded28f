import { formatDate, type Language, type PostInput, type PostType } from '@attendance/contract';
import type { NotificationDraft } from '../notifications';
import type { AudienceMember } from './audience';

interface PostTexts {
  titlePrefixes: Record<PostType, string>;
  fileHint: string;
  surveyHint: string;
  surveyDeadline: string;
}

const POST_TEXTS: Record<Language, PostTexts> = {
  pl: {
    titlePrefixes: { news: '', document: 'Dokument: ', event: 'Wydarzenie: ', survey: 'Ankieta: ' },
    fileHint: 'Załącznik znajdziesz w aplikacji.',
    surveyHint: 'Ankietę wypełnisz w aplikacji.',
    surveyDeadline: 'Termin odpowiedzi:',
  },
  en: {
    titlePrefixes: { news: '', document: 'Document: ', event: 'Event: ', survey: 'Survey: ' },
    fileHint: 'The attachment is in the app.',
    surveyHint: 'You can answer in the app.',
    surveyDeadline: 'Answer by:',
  },
};

function buildText(post: PostInput, language: Language): NotificationDraft['text'][Language] {
  const { titlePrefixes, fileHint, surveyHint, surveyDeadline } = POST_TEXTS[language];
  const eventDate = post.eventDate && formatDate(post.eventDate, 'weekdayLong', language);
  const paragraphs = [
    [eventDate, post.eventTime, post.eventPlace].filter(Boolean).join(', '),
    post.body,
    post.fileId && fileHint,
    post.type === 'survey' && surveyHint,
    post.surveyLastDate && `${surveyDeadline} ${formatDate(post.surveyLastDate, 'medium', language)}`,
  ];
  return { title: titlePrefixes[post.type] + post.title, body: paragraphs.filter(Boolean).join('\n\n') };
}

export function buildPostDraft(
  postId: string,
  post: PostInput,
  members: AudienceMember[],
): NotificationDraft {
  const listIds = (role: AudienceMember['role']): string[] =>
    members.filter((member) => member.role === role).map(({ id }) => id);
  return {
    event: 'post_published',
    targetId: postId,
    recipients: { guardianIds: listIds('guardian'), membershipIds: listIds('teacher') },
    text: { pl: buildText(post, 'pl'), en: buildText(post, 'en') },
  };
}
