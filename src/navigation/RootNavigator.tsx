import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useRef, useState, type ReactNode } from 'react';
import { PendingActionContext } from '../hooks/session/useSignInGate';
import { AccessGate } from '../screens/signIn/AccessGate';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { WelcomeScreen } from '../screens/signIn/WelcomeScreen';
import { useServices } from '../services/services';
import { useAppSelector } from '../store/store';
import { useTheme, type Theme } from '../theme/theme';
import { createLinking } from './linking';
import type { StackParams } from '../routes/screenProps';
import { stackScreens } from './stackScreens';
import { StaffTabs } from './StaffTabs';
import { TravellerTabs } from './TravellerTabs';
import { useLocale, withLocale } from '../i18n/localeContext';

const Stack = createNativeStackNavigator<StackParams>();

function toNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };
}

function MainScreen(): ReactNode {
  useLocale();
  const role = useAppSelector((state) => state.session.user?.role);
  const isBrowsing = useAppSelector((state) => state.session.isBrowsing);
  const view = useAppSelector((state) => state.settings.view);

  if (!role && !isBrowsing) return <WelcomeScreen />;
  return role === 'staff' && view === 'staff' ? (
    <StaffTabs />
  ) : (
    <TravellerTabs />
  );
}

const LocalizedSignInScreen = withLocale(SignInScreen);
const localizedScreens = stackScreens.map(([name, { component, access }]) => ({
  name,
  access,
  component: withLocale(component),
}));

export function RootNavigator({
  initialState,
}: {
  initialState?: InitialState;
}): ReactNode {
  const theme = useTheme();
  const services = useServices();
  const [linking] = useState(() => createLinking(services));
  const pendingActionRef = useRef<() => void>(undefined);

  return (
    <NavigationContainer
      theme={toNavigationTheme(theme)}
      linking={linking}
      initialState={initialState}
    >
      <PendingActionContext value={pendingActionRef}>
        <BottomSheetModalProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Main" component={MainScreen} />
            <Stack.Screen
              name="SignIn"
              component={LocalizedSignInScreen}
              options={{ animation: 'slide_from_bottom' }}
            />
            {localizedScreens.map(({ name, component, access }) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component}
                layout={({ children }) => (
                  <AccessGate access={access}>{children}</AccessGate>
                )}
              />
            ))}
          </Stack.Navigator>
        </BottomSheetModalProvider>
      </PendingActionContext>
    </NavigationContainer>
  );
}
