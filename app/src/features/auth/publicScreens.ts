import { ROLES } from '@attendance/contract';
import type { ScreenDefinition } from '../../navigation/screenDefinition';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { RegisterScreen } from './RegisterScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { WelcomeScreen } from './WelcomeScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Welcome: undefined;
    /** `next` is the path to open once signed in. */
    SignIn: { next?: string; email?: string } | undefined;
    Register: { next?: string; email?: string } | undefined;
    ForgotPassword: { email?: string } | undefined;
    ResetPassword: { token: string };
  }
}

export const authPublicScreens: ScreenDefinition[] = [
  { name: 'Welcome', path: '', audiences: ['visitor'], getComponent: () => WelcomeScreen },
  { name: 'SignIn', path: 'sign-in', audiences: ['visitor'], getComponent: () => SignInScreen },
  { name: 'Register', path: 'register', audiences: ['visitor'], getComponent: () => RegisterScreen },
  {
    name: 'ForgotPassword',
    path: 'forgot-password',
    audiences: ['visitor', 'user', ...ROLES],
    getComponent: () => ForgotPasswordScreen,
  },
  {
    name: 'ResetPassword',
    path: 'reset-password/:token',
    audiences: ['visitor', 'user', ...ROLES],
    getComponent: () => ResetPasswordScreen,
  },
];
