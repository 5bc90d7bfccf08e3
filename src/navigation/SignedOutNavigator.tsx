import { useDeviceLanguage } from '../libs/hooks/useAccountLanguage';
import { CreateAccountScreen } from '../screens/CreateAccount/CreateAccountScreen';
import { ForgotPasswordScreen } from '../screens/ForgotPassword/ForgotPasswordScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { signedOutLinking } from './linking';
import { Stack, StackContainer } from './StackContainer';

export function SignedOutNavigator() {
  useDeviceLanguage();

  return (
    <StackContainer linking={signedOutLinking}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    </StackContainer>
  );
}
