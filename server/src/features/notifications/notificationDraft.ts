import type { Language, NotificationEvent } from '@attendance/contract';

export interface NotificationText {
  title: string;
  body: string;
}

export interface NotificationRecipients {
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
