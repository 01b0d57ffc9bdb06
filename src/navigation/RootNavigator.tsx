import {DefaultTheme, NavigationContainer, type Theme} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, type ReactElement} from 'react';
import {useDataStore} from '../context/DataContext';
import {useThemeTokens} from '../context/ThemeContext';
import {DatabaseErrorScreen} from '../screens/databaseError/DatabaseErrorScreen';
import {LaunchScreen} from '../screens/launch/LaunchScreen';
import {RestoreScreen} from '../screens/restore/RestoreScreen';
import {SetupWizardScreen} from '../screens/setup/SetupWizardScreen';
import {AdminGuard} from './AdminGuard';
import type {RootRoutes} from './routes';
import {ADMIN_SCREENS, PUBLIC_SCREENS, type RouteTable} from './routeTable';

const Stack = createNativeStackNavigator<RootRoutes>();

function renderScreens<Name extends keyof RootRoutes>(table: RouteTable<Name>): ReactElement[] {
  return (Object.keys(table) as Name[]).map(name => (
    <Stack.Screen key={name} name={name} component={table[name]} />
  ));
}

function renderAdminLayout({children}: {children: ReactElement}): ReactElement {
  return <AdminGuard>{children}</AdminGuard>;
}

function useNavigationTheme(): Theme {
  const {colors, isDark} = useThemeTokens();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors, isDark],
  );
}

export function RootNavigator(): ReactElement {
  const {status} = useDataStore().state;
  const theme = useNavigationTheme();
  if (status === 'loading') {
    return <LaunchScreen />;
  }
  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {status === 'empty' &&
          renderScreens({SetupWizard: SetupWizardScreen, Restore: RestoreScreen})}
        {status === 'error' &&
          renderScreens({DatabaseError: DatabaseErrorScreen, Restore: RestoreScreen})}
        {status === 'ready' && (
          <>
            {renderScreens(PUBLIC_SCREENS)}
            <Stack.Group screenLayout={renderAdminLayout}>
              {renderScreens(ADMIN_SCREENS)}
            </Stack.Group>
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
