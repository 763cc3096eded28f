import { addDays, DAY_MS, getWeekStart, postInput, type PostInput } from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import type { SchoolScope } from '../../server/src/core/access/schoolScope';
import { storeFile } from '../../server/src/features/files';
import { saveSurveyAnswers } from '../../server/src/features/posts/surveyAnswers';
import { listQuestions } from '../../server/src/features/posts/surveyQuestions';
import { publishPost } from '../../server/src/features/posts/writePosts';
import { buildPdf } from './buildPdf';
import type { DemoSchool } from './demoSchool';

const RULES_LINES = [
  '1. Na zajęcia przychodzimy 10 minut wcześniej, w stroju i obuwiu na zmianę.',
  '2. Nieobecność zgłoszoną co najmniej 2 godziny wcześniej można odrobić w ciągu 30 dni.',
  '3. Czesne płacimy do 10. dnia miesiąca: w aplikacji, przelewem albo w recepcji.',
  '4. Dzieci do 7 lat odbiera z sali opiekun albo osoba przez niego upoważniona.',
  '5. Z zajęć można zrezygnować w każdej chwili. Opłata za bieżący miesiąc pozostaje.',
];

// The option indexes that successive guardians chose, one string per question.
const SURVEY_CHOICES = ['00100201001000120010', '10120110210011010211'];

/** Publishes a post as if `ageInDays` ago. Posts older than two days count as read. */
async function publishPastPost(
  scope: SchoolScope,
  ageInDays: number,
  values: Partial<PostInput>,
): Promise<string> {
  const now = new Date(scope.now.getTime() - ageInDays * DAY_MS);
  const input = postInput.validateSync({ audience: 'all', groupIds: [], ...values });
  const { id } = await publishPost({ ...scope, now }, input);
  // The queued job mails the original batch, so a new batch id keeps history out of the mail inbox.
  const message = await scope.db
    .updateTable('notificationMessages')
    .set({ batchId: randomUUID() })
    .where('targetId', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow();
  await scope.db
    .updateTable('notifications')
    .set({ deliveredAt: now, seenAt: ageInDays > 2 ? now : null })
    .where('messageId', '=', message.id)
    .execute();
  return id;
}

async function seedSurvey(scope: SchoolScope): Promise<void> {
  const postId = await publishPastPost(scope, 2, {
    type: 'survey',
    title: 'Letnie warsztaty taneczne',
    body: 'Planujemy tydzień warsztatów w wakacje. Odpowiedz na dwa pytania, a dobierzemy termin i liczbę grup.',
    surveyLastDate: addDays(scope.today, 12),
    questions: [
      { text: 'Czy dziecko weźmie udział w warsztatach?', options: ['Tak', 'Jeszcze nie wiemy', 'Nie'] },
      {
        text: 'Który termin pasuje najlepiej?',
        options: ['Początek lipca', 'Koniec sierpnia', 'Oba terminy są dobre'],
      },
    ],
  });
  const questions = await listQuestions(scope, postId);
  const guardians = await scope.db
    .selectFrom('guardians')
    .select('id')
    .where('userId', 'is', null)
    .orderBy('phone')
    .limit(20)
    .execute();
  const post = { id: postId, surveyLastDate: null, withdrawnAt: null };
  for (const [guardianIndex, guardian] of guardians.entries()) {
    const answers = questions.map(({ id }, questionIndex) => ({
      questionId: id,
      optionIndex: Number(SURVEY_CHOICES[questionIndex]?.[guardianIndex]),
    }));
    await saveSurveyAnswers(scope, post, { guardianId: guardian.id }, answers);
  }
}

export function seedPosts({ school, groupIds }: DemoSchool): Promise<void> {
  return school.runInScope(async (scope) => {
    const rulesFile = await storeFile(scope, {
      kind: 'document',
      name: 'Regulamin zajęć.pdf',
      bytes: buildPdf('Regulamin zajęć w Studiu Tańca Iskra', RULES_LINES),
    });
    await publishPastPost(scope, 40, {
      type: 'document',
      title: 'Regulamin zajęć',
      body: 'Zasady odrabiania, płatności i odbioru dzieci zebraliśmy na jednej stronie.',
      fileId: rulesFile.id,
    });
    await publishPastPost(scope, 11, {
      type: 'news',
      title: 'Na Ursynowie wchodzimy od podwórza',
      body: 'Przy al. KEN trwa remont chodnika. Do odwołania prosimy korzystać z wejścia od podwórza, obok stojaków na rowery.\n\nNa parkingu za budynkiem można bezpłatnie stanąć na 15 minut.',
    });
    await publishPastPost(scope, 5, {
      type: 'event',
      title: 'Pokaz dla rodziców',
      body: 'Wszystkie grupy zatańczą układy, nad którymi pracują w tym sezonie. Wstęp jest wolny, zapraszamy też dziadków i rodzeństwo.\n\nDzieci zbierają się w garderobie o 10:15.',
      eventDate: addDays(getWeekStart(scope.today), 19),
      eventTime: '11:00',
      eventPlace: 'Dom Kultury, ul. Łowicka 21',
    });
    await seedSurvey(scope);
    await publishPastPost(scope, 1, {
      type: 'news',
      title: 'Przymiarki strojów na pokaz',
      body: 'Stroje już do nas dotarły. Przymiarki zrobimy po najbliższych zajęciach, więc prosimy zarezerwować dodatkowy kwadrans.\n\nPrzydadzą się białe rajstopy i baletki.',
      audience: 'groups',
      groupIds: [groupIds.ballet, groupIds.secondBallet],
    });
  });
}
