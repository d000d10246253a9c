import { AccountScreen } from '../screens/AccountScreen';
import { LegalNoteScreen } from '../screens/LegalNoteScreen';
import { SignInScreen } from '../screens/SignInScreen';

export const accountScreens = {
  Account: AccountScreen,
  SignIn: SignInScreen,
  LegalNote: LegalNoteScreen,
};
