import type { ExportInput } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { requireFound } from '../../../core/errors';
import { defineTable, type ExportedColumn, type ExportedTable } from '../exportedTable';
import { fetchRows } from '../fetchRows';
import { DELETED_ACCOUNT, HEADINGS, WIDE_COLUMN_WIDTH } from './headings';

interface Survey {
  id: string;
  title: string;
}

interface Respondent {
  name: string | null;
  childNames: string | null;
  date: string;
  /** In the order of the questions. Every respondent answers all of them. */
  answers: string[];
}

const FILE_NAME_TITLE_LENGTH = 40;

export async function loadSurvey({ db }: SchoolScope, postId: string): Promise<Survey> {
  const query = db
    .selectFrom('posts')
    .select(['id', 'title'])
    .where('id', '=', postId)
    .where('type', '=', 'survey');
  return requireFound(await query.executeTakeFirst(), 'Survey');
}

function listRespondents(scope: SchoolScope, survey: Survey): Promise<Respondent[]> {
  const query = scope.db
    .selectFrom('surveyAnswers as answers')
    .innerJoin('surveyQuestions as questions', 'questions.id', 'answers.questionId')
    .leftJoin('users', 'users.id', 'answers.userId')
    .leftJoin('guardians as ownRecords', 'ownRecords.userId', 'answers.userId')
    .leftJoin('guardians', (join) =>
      join.on(sql<boolean>`guardians.id = coalesce(answers.guardian_id, own_records.id)`),
    )
    .select([
      sql<string | null>`coalesce(guardians.name, users.display_name collate polish)`.as('name'),
      sql<string | null>`(
        select string_agg(c.name, ', ' order by c.name) from children c
        where c.id = any(array(select child_id from child_guardians where guardian_id = guardians.id)))`.as(
        'childNames',
      ),
      sql<string>`(max(answered_at) at time zone ${scope.school.timeZone})::date`.as('date'),
      sql<string[]>`array_agg(questions.options[option_index + 1] order by questions.position)`.as('answers'),
    ])
    .where('questions.postId', '=', survey.id)
    .groupBy(['answers.userId', 'users.id', 'guardians.id'])
    .orderBy('name');
  return fetchRows(scope, query);
}

/** One row per respondent and one column per question. */
export async function loadSurveyAnswersTable(
  scope: SchoolScope,
  { language }: ExportInput,
  survey: Survey,
): Promise<ExportedTable> {
  const questions = await scope.db
    .selectFrom('surveyQuestions')
    .select('text')
    .where('postId', '=', survey.id)
    .orderBy('position')
    .execute();
  const questionColumns = questions.map(({ text }, index): ExportedColumn<Respondent> => ({
    heading: { en: text, pl: text },
    getValue: (row) => row.answers[index] ?? null,
  }));
  return defineTable({
    name: { en: 'Survey', pl: 'Ankieta' },
    fileNameSuffix: survey.title.slice(0, FILE_NAME_TITLE_LENGTH),
    rows: await listRespondents(scope, survey),
    columns: [
      {
        heading: { en: 'Respondent', pl: 'Osoba' },
        getValue: (row) => row.name || DELETED_ACCOUNT[language],
      },
      { heading: HEADINGS.children, width: WIDE_COLUMN_WIDTH, getValue: (row) => row.childNames },
      { heading: HEADINGS.date, type: 'date', getValue: (row) => row.date },
      ...questionColumns,
    ],
  });
}
