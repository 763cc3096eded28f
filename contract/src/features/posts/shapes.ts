import { shape, type Infer } from '../../core/shape';
import { storedFileShape } from '../files';
import { POST_AUDIENCES, POST_TYPES } from './inputs';

const postFields = {
  id: shape.id,
  type: shape.enum(POST_TYPES),
  title: shape.string,
  publishedDate: shape.date,
  eventDate: shape.nullable(shape.date),
  eventTime: shape.nullable(shape.time),
  eventPlace: shape.nullable(shape.string),
  surveyLastDate: shape.nullable(shape.date),
  /** The beginning of the body, on one line. */
  excerpt: shape.nullable(shape.string),
  isUnread: shape.boolean,
  isAnswered: shape.boolean,
  isSurveyClosed: shape.boolean,
  isWithdrawn: shape.boolean,
};

export const postSummaryShape = shape.object(postFields);
export type PostSummary = Infer<typeof postSummaryShape>;

const surveyQuestionShape = shape.object({
  id: shape.id,
  text: shape.string,
  options: shape.array(shape.string),
  /** The caller's own answer. */
  optionIndex: shape.nullable(shape.integer),
});
export type SurveyQuestion = Infer<typeof surveyQuestionShape>;

export const postShape = shape.object({
  ...postFields,
  body: shape.nullable(shape.string),
  isEdited: shape.boolean,
  audience: shape.enum(POST_AUDIENCES),
  /** The targeted groups that the caller can access. */
  groups: shape.array(shape.object({ id: shape.id, name: shape.string })),
  file: shape.nullable(storedFileShape),
  questions: shape.array(surveyQuestionShape),
  areQuestionsFrozen: shape.boolean,
});
export type Post = Infer<typeof postShape>;

export const schoolEventShape = shape.object({
  id: shape.id,
  title: shape.string,
  date: shape.date,
  /** Null for an all-day event. */
  time: shape.nullable(shape.time),
  place: shape.nullable(shape.string),
});
export type SchoolEvent = Infer<typeof schoolEventShape>;

export const audienceSizeShape = shape.object({
  guardianCount: shape.integer,
  teacherCount: shape.integer,
  /** Guardians without a login who have an e-mail address. */
  mailOnlyCount: shape.integer,
  /** Guardians with neither. */
  unreachableCount: shape.integer,
});
export type AudienceSize = Infer<typeof audienceSizeShape>;

export const surveyResultsShape = shape.object({
  respondentCount: shape.integer,
  nonRespondentCount: shape.integer,
  questions: shape.array(
    shape.object({
      id: shape.id,
      text: shape.string,
      options: shape.array(shape.object({ text: shape.string, answerCount: shape.integer })),
    }),
  ),
});
export type SurveyResults = Infer<typeof surveyResultsShape>;

export const nonRespondentShape = shape.object({
  /** A guardian's id, or a teacher's membership id. */
  id: shape.id,
  role: shape.enum(['guardian', 'teacher']),
  name: shape.string,
  phone: shape.nullable(shape.string),
  email: shape.nullable(shape.string),
  hasLogin: shape.boolean,
});
export type NonRespondent = Infer<typeof nonRespondentShape>;
