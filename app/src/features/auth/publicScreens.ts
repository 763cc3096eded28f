import type { ScreenDefinition } from '../../navigation/screenDefinition';
import { WelcomeScreen } from './WelcomeScreen';
import { SignInScreen } from './SignInScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Welcome: undefined;
    SignIn: { next?: string } | undefined;
    Register: { next?: string } | undefined;
  }
}

export const authPublicScreens: ScreenDefinition[] = [
  { name: 'Welcome', path: '', audiences: ['visitor'], getComponent: () => WelcomeScreen },
  { name: 'SignIn', path: 'sign-in', audiences: ['visitor'], getComponent: () => SignInScreen },
];
