import { boolean, object } from 'yup';
import { field } from '../../core/field';
import { LANGUAGES, type Language } from '../../core/language';
import { defineRoute } from '../../core/route';
import { shape, type Infer } from '../../core/shape';
import { createIssue } from '../../core/validationIssue';
import { weeklyTimeShape } from '../groups';

export const MAX_OPEN_REQUESTS_PER_GROUP = 500;

export function isOpenRequestStatus(status: string): status is RequestState['status'] {
  return status === 'pending' || status === 'waitlist';
}

/** The form shows this text, and the server stores it with the request. */
export function buildConsentText(schoolName: string, language: Language): string {
  const texts: Record<Language, string> = {
    en: `I am this child's parent or legal guardian, and I agree that ${schoolName} may use these details to handle the request and to contact me.`,
    pl: `Jestem rodzicem lub opiekunem prawnym dziecka i zgadzam się, aby organizator (${schoolName}) przetwarzał te dane w celu obsługi zgłoszenia i kontaktu ze mną.`,
  };
  return texts[language];
}

export const enrolmentCodeInput = object({ code: field.code });

export const publicRequestInput = enrolmentCodeInput.shape({
  groupId: field.id,
  childName: field.name,
  birthDate: field.date,
  guardianName: field.name,
  email: field.email,
  phone: field.phone,
  hasConsented: boolean().required(createIssue('consent')).oneOf([true], createIssue('consent')),
  language: field.enum(LANGUAGES),
});
export type PublicRequestInput = Infer<typeof publicRequestInput>;

export const openGroupShape = shape.object({
  id: shape.id,
  name: shape.string,
  category: shape.nullable(shape.string),
  monthlyPrice: shape.amount,
  /** Null once the group has started. */
  upcomingFirstDate: shape.nullable(shape.date),
  weeklyTimes: shape.array(weeklyTimeShape),
  /** The free places that remain after everyone on the waiting list. */
  availableCount: shape.integer,
  waitingCount: shape.integer,
});
export type OpenGroup = Infer<typeof openGroupShape>;

const requestStateFields = {
  status: shape.enum(['pending', 'waitlist']),
  position: shape.nullable(shape.integer),
};
const requestStateShape = shape.object(requestStateFields);
export type RequestState = Infer<typeof requestStateShape>;

export const childRequestShape = shape.object({
  ...requestStateFields,
  id: shape.id,
  childId: shape.id,
  childName: shape.string,
  groupId: shape.id,
  groupName: shape.string,
  isOffered: shape.boolean,
  canCancel: shape.boolean,
});
export type ChildRequest = Infer<typeof childRequestShape>;

export const enrolmentRequestRoutes = {
  getPublicEnrolmentForm: defineRoute({
    method: 'GET',
    path: '/api/public-enrolment',
    summary: "List a school's open groups by its public code or a guardian join code",
    access: 'public',
    input: enrolmentCodeInput,
    output: shape.object({
      schoolName: shape.string,
      suggestedGroupId: shape.nullable(shape.id),
      /** Empty while the school takes no requests. */
      groups: shape.array(openGroupShape),
    }),
  }),
  sendPublicRequest: defineRoute({
    method: 'POST',
    path: '/api/public-enrolment',
    summary: 'Request a place without an account; a repeat returns the state of the first request',
    access: 'public',
    input: publicRequestInput,
    output: requestStateShape,
  }),
  getEnrolmentCode: defineRoute({
    method: 'GET',
    path: '/api/enrolment-code',
    summary: "Get the code of the school's public form",
    access: ['admin'],
    output: shape.object({ publicCode: shape.string }),
  }),
  requestEnrolment: defineRoute({
    method: 'POST',
    path: '/api/children/:childId/enrolment-requests',
    summary: 'Request a place for a child, or join the waiting list',
    access: ['guardian', 'admin'],
    input: object({ groupId: field.id }),
    output: requestStateShape,
  }),
  cancelEnrolmentRequest: defineRoute({
    method: 'DELETE',
    path: '/api/enrolment-requests/:requestId',
    summary: 'Cancel a request, leave the waiting list or decline an offer',
    access: ['guardian', 'admin'],
    isAllowedAfterTrial: true,
  }),
};
