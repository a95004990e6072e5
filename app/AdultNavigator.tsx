import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type ExitTarget, useChildMode } from '@/core/childMode';
import { useSession } from '@/core/session';
import { usePalette } from '@/hooks/usePalette';
import type { StackRoutes } from '@/types/navigation.types';

import { WelcomeScreen } from './auth/WelcomeScreen';
import { deferred } from './deferred';
import { linksFor } from './links';
import { AdultTabs } from './tabs/AdultTabs';

const Stack = createNativeStackNavigator<StackRoutes>();

function routes(names: Exclude<keyof StackRoutes, 'Welcome' | 'Tabs'>[]) {
  return names.map((name) => <Stack.Screen key={name} name={name} component={deferred(`${name}Screen`)} />);
}

const SIGNED_OUT = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    {routes(['SignUp', 'SignIn', 'ForgotPassword', 'Legal'])}
  </>
);

const SIGNED_IN = (
  <>
    <Stack.Screen name="Tabs" component={AdultTabs} />
    {routes(['ChildForm', 'ChildOverview', 'DiagnosticSetup', 'Report', 'Plan', 'Progress'])}
    {routes(['ActivitySetup', 'Printable', 'ClassForm', 'ClassDetail'])}
    {routes(['Account', 'ChangePin', 'Voice', 'DeleteAccount', 'Legal'])}
  </>
);

const AFTER_CHILD_MODE: Record<ExitTarget, (keyof StackRoutes)[]> = {
  overview: ['ChildOverview'],
  report: ['ChildOverview', 'Report'],
  plan: ['ChildOverview', 'Plan'],
};

export function AdultNavigator() {
  const { t } = useTranslation();
  const palette = usePalette();
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  const exit = useChildMode((mode) => mode.exit);
  const linking = useMemo(() => linksFor(isSignedIn), [isSignedIn]);
  const reopened =
    isSignedIn &&
    exit &&
    AFTER_CHILD_MODE[exit.to].map((name) => ({ name, params: { childId: exit.childId } }));
  return (
    <NavigationContainer
      linking={linking}
      initialState={reopened ? { routes: [{ name: 'Tabs' }, ...reopened] } : undefined}
      documentTitle={{ formatter: () => t('appName') }}
      theme={{
        ...DefaultTheme,
        colors: {
          ...DefaultTheme.colors,
          background: palette.page,
          card: palette.card,
          border: palette.hairline,
        },
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? SIGNED_IN : SIGNED_OUT}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
