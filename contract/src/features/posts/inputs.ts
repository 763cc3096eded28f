import { object, type Schema } from 'yup';
import { field } from '../../core/field';
import type { Infer } from '../../core/shape';
import { createIssue } from '../../core/validationIssue';

export const POST_TYPES = ['news', 'document', 'event', 'survey'] as const;
export type PostType = (typeof POST_TYPES)[number];

export const POST_AUDIENCES = ['all', 'groups'] as const;

export const POST_LIMITS = {
  titleLength: 150,
  bodyLength: 10_000,
  groupCount: 200,
  questionCount: 20,
  optionCount: 10,
} as const;

/** A field of one post type. Other types ignore its value and store null. */
function restrictToType<Value>(postType: PostType, schema: Schema<Value>): Schema<Value | null> {
  return field
    .optional(schema)
    .when('type', ([type], optional) => (type === postType ? schema : optional.transform(() => null)));
}

const questionInput = object({
  text: field.line(300),
  options: field
    .list(field.line(150), 2, POST_LIMITS.optionCount)
    .test('unique', createIssue('duplicate'), (options = [], context) => {
      const duplicateIndex = options.findIndex((option, index) => option && options.indexOf(option) < index);
      return duplicateIndex === -1 || context.createError({ path: `${context.path}[${duplicateIndex}]` });
    }),
});
export type QuestionInput = Infer<typeof questionInput>;

export const postInput = object({
  type: field.enum(POST_TYPES),
  title: field.line(POST_LIMITS.titleLength),
  body: field
    .optional(field.text(POST_LIMITS.bodyLength))
    .when('type', ([type], optional) => (type === 'news' ? field.text(POST_LIMITS.bodyLength) : optional)),
  audience: field.enum(POST_AUDIENCES),
  groupIds: field
    .list(field.id, 0, POST_LIMITS.groupCount)
    .when('audience', ([audience], list) =>
      audience === 'groups' ? list.min(1, createIssue('required')) : list.transform(() => []),
    ),
  fileId: field
    .optional(field.id)
    .when('type', ([type], optional) => (type === 'document' ? field.id : optional)),
  eventDate: restrictToType('event', field.date),
  eventTime: restrictToType('event', field.optional(field.time)),
  eventPlace: restrictToType('event', field.optional(field.line(200))),
  surveyLastDate: restrictToType('survey', field.optional(field.date)),
  questions: restrictToType('survey', field.list(questionInput, 1, POST_LIMITS.questionCount)),
});
export type PostInput = Infer<typeof postInput>;

export const postEditInput = postInput.shape({ isNotificationRepeated: field.optional(field.boolean) });
export type PostEditInput = Infer<typeof postEditInput>;

const answerInput = object({
  questionId: field.id,
  optionIndex: field.integer(0, POST_LIMITS.optionCount - 1),
});
export type SurveyAnswer = Infer<typeof answerInput>;

export const surveyAnswersInput = object({ answers: field.list(answerInput, 1, POST_LIMITS.questionCount) });
