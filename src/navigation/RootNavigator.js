import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { useDirection } from '../components/Direction';
import { selectIsSignedIn } from '../features/session/sessionSlice';
import { colors } from '../styles/tokens';
import { MainStack } from './MainStack';
import { navigationRef } from './navigationRef';
import { SignInStack } from './SignInStack';

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.action, background: colors.page },
};

export function RootNavigator({ onReady }) {
  const direction = useDirection();
  const isSignedIn = useSelector(selectIsSignedIn);
  return (
    <NavigationContainer ref={navigationRef} theme={theme} direction={direction} onReady={onReady}>
      {isSignedIn ? <MainStack /> : <SignInStack />}
    </NavigationContainer>
  );
}
