import { lazyScreen } from '../lazyScreen';
import WeekendsScreen from '../WeekendsScreen';

const SignInScreen = lazyScreen(() => import('../auth/SignInScreen'));

export const signedOutRoutes = {
  SignIn: { screen: SignInScreen, linking: 'sign-in' },
};

export const homeRoutes = {
  Weekends: { screen: WeekendsScreen, linking: '' },
  SignInAgain: { screen: SignInScreen, linking: 'sign-in-again' },
};

/** Opened from a link, whether or not anyone is signed in. */
export const linkRoutes = {
  AcceptInvite: { screen: lazyScreen(() => import('../auth/AcceptInviteScreen')), linking: 'invite/:token' },
  ResetPassword: { screen: lazyScreen(() => import('../auth/ResetPasswordScreen')), linking: 'reset/:token' },
  Setup: { screen: lazyScreen(() => import('../auth/SetupScreen')), linking: 'setup/:token' },
};
