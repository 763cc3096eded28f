import type { Language, NotificationEvent } from '@attendance/contract';

/** The app gets the beginning of a long body. E-mail carries all of it. */
export const MAX_DISPLAYED_BODY_LENGTH = 600;

export interface NotificationText {
  title: string;
  body: string;
}

interface NotificationRecipients {
  /** With or without a login. */
  guardianIds?: readonly string[];
  /** Teachers and admins. */
  membershipIds?: readonly string[];
  /** Visitors, who get the e-mail only. */
  addresses?: readonly { email: string; language: Language }[];
}

export interface NotificationDraft {
  event: NotificationEvent;
  /** What a tap opens: a class, a post, or the child of an enrolment decision. */
  targetId: string;
  /** The other classes that the notification covers. */
  relatedIds?: readonly string[];
  recipients: NotificationRecipients;
  text: Record<Language, NotificationText>;
}
