import type { CodeChannel } from '../../../domain/auth/signInCodes';
import { AccountIntroScreen } from '../../screens/auth/AccountIntroScreen';
import { CodeSignInScreen } from '../../screens/auth/CodeSignInScreen';
import { LocationIntroScreen } from '../../screens/auth/LocationIntroScreen';
import { PasswordResetScreen } from '../../screens/auth/PasswordResetScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import { MODAL_OPTIONS } from '../screenOptions';
import type { RouteTable } from '../types';

export type AuthParamList = {
  Welcome: undefined;
  LocationIntro: undefined;
  AccountIntro: undefined;
  SignIn: undefined;
  SignUp: { email: string } | undefined;
  PasswordReset: { email: string };
  CodeSignIn: { channel: CodeChannel; email?: string };
};

export const authRoutes: RouteTable<AuthParamList> = {
  Welcome: { getComponent: () => WelcomeScreen, availability: 'onboarding' },
  LocationIntro: {
    getComponent: () => LocationIntroScreen,
    availability: 'onboarding',
  },
  AccountIntro: {
    getComponent: () => AccountIntroScreen,
    availability: 'onboarding',
  },
  SignIn: {
    getComponent: () => SignInScreen,
    availability: 'guest',
    path: 'sign-in',
    options: MODAL_OPTIONS,
  },
  SignUp: { getComponent: () => SignUpScreen, availability: 'guest' },
  PasswordReset: {
    getComponent: () => PasswordResetScreen,
    availability: 'guest',
  },
  CodeSignIn: { getComponent: () => CodeSignInScreen, availability: 'guest' },
};
