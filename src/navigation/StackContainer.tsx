import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren } from 'react';
import BootSplash from 'react-native-bootsplash';
import { useTheme, type Theme } from '../libs/theme';
import type { StackParamList } from './routes';

export const Stack = createNativeStackNavigator<StackParamList>();

function createNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  const base = isDark ? DarkTheme : DefaultTheme;
  const { background, border, text } = colors;
  return { ...base, colors: { ...base.colors, background, border, text, card: background } };
}

type StackContainerProps = PropsWithChildren<{ linking: LinkingOptions<StackParamList> }>;

/** The children are `Stack.Screen` elements, each of which draws its own header. */
export function StackContainer({ linking, children }: StackContainerProps) {
  const theme = useTheme();

  return (
    <NavigationContainer
      linking={linking}
      theme={createNavigationTheme(theme)}
      documentTitle={{ enabled: false }}
      onReady={() => BootSplash.hide({ fade: true })}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
    </NavigationContainer>
  );
}
