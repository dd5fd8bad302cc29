import type { ScreenRegistry, TabRegistry } from '../screenRegistry';

export type SignedOutParams = {
  SignIn: undefined;
  ForgotPassword: { email: string };
};

export const signedOutScreens: ScreenRegistry<keyof SignedOutParams> = {};

export const accountTabs: TabRegistry<'Home' | 'Account'> = {};
