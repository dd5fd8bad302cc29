import { AccountScreen } from '../../screens/AccountScreen';
import { ForgotPasswordScreen } from '../../screens/ForgotPasswordScreen';
import { HomeScreen } from '../../screens/HomeScreen';
import { SignInScreen } from '../../screens/SignInScreen';
import type { ScreenRegistry, TabRegistry } from '../screenRegistry';

export type SignedOutParams = {
  SignIn: undefined;
  ForgotPassword: { email: string };
};

export const signedOutScreens: ScreenRegistry<keyof SignedOutParams> = {
  SignIn: { component: SignInScreen },
  ForgotPassword: { component: ForgotPasswordScreen },
};

export const accountTabs: TabRegistry<'Home' | 'Account'> = {
  Home: HomeScreen,
  Account: AccountScreen,
};
