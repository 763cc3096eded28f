import { authPublicScreens } from '../features/auth/publicScreens';
import { enrolmentPublicScreens } from '../features/enrolment/publicScreens';
import { invitationsPublicScreens } from '../features/invitations/publicScreens';
import { joinCodesPublicScreens } from '../features/joinCodes/publicScreens';
import type { ScreenDefinition } from './screenDefinition';

/** The screens that a visitor can open. On the web they make up the first download. */
export const publicScreens: ScreenDefinition[] = [
  ...authPublicScreens,
  ...enrolmentPublicScreens,
  ...invitationsPublicScreens,
  ...joinCodesPublicScreens,
];
