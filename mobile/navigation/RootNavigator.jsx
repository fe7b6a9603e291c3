import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useSessionStore } from '../stores/sessionStore';
import { colors } from '../theme';
import { SIGNED_IN_ROUTES, SIGNED_OUT_ROUTES } from './routes';
import { TABS } from './tabs';

const Stack = createStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

function getScreenOptions({ route }) {
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    animation: TABS.some((tab) => tab.routeName === route.name) ? 'none' : undefined,
  };
}

const RootNavigator = () => {
  const isSignedIn = useSessionStore((state) => state.token !== null);
  const routes = isSignedIn ? SIGNED_IN_ROUTES : SIGNED_OUT_ROUTES;

  return (
    <NavigationContainer theme={NAVIGATION_THEME} onReady={hideSplashScreen}>
      <Stack.Navigator screenOptions={getScreenOptions}>
        {routes.map((route) => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
