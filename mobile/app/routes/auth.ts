import { lazyScreen } from '../lazyScreen';
import WeekendsScreen from '../WeekendsScreen';

const SignInScreen = lazyScreen('SignInScreen');

export const signedOutRoutes = {
  SignIn: { screen: SignInScreen, linking: 'sign-in' },
};

export const homeRoutes = {
  Weekends: { screen: WeekendsScreen, linking: '' },
  SignInAgain: { screen: SignInScreen, linking: 'sign-in-again' },
};

/** Opened from a link, whether or not anyone is signed in. */
export const linkRoutes = {
  AcceptInvite: { screen: lazyScreen('AcceptInviteScreen'), linking: 'invite/:token' },
  ResetPassword: { screen: lazyScreen('ResetPasswordScreen'), linking: 'reset/:token' },
  Setup: { screen: lazyScreen('SetupScreen'), linking: 'setup/:token' },
};
