import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AboveKeyboard } from '../components/AboveKeyboard';
import { CrashBoundary } from '../components/CrashBoundary';
import { Toasts } from '../components/Toasts';
import { useOnline } from '../hooks/useOnline';
import { useSession } from '../hooks/useSession';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { useColours, useScheme } from '../theme';
import { accountScreens } from './accountScreens';
import { findScreens } from './findScreens';
import { Pages } from './navigators';
import { PageHeader } from './PageHeader';
import { WorkerTabs } from './WorkerTabs';
import { workScreens } from './workScreens';

function useNavigationTheme(): Theme {
  const dark = useScheme() === 'dark';
  const { page, surface } = useColours();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: page, card: surface },
    }),
    [dark, page, surface],
  );
}

function header({ options, back, navigation }: NativeStackHeaderProps): ReactElement {
  return (
    <PageHeader
      title={options.title ?? ''}
      onBack={back && (() => navigation.goBack())}
      action={options.headerRight?.({ canGoBack: back !== undefined })}
    />
  );
}

/** Which screens exist follows the session, so signing out leaves none of the worker's behind. */
export function WorkerPages(): ReactElement {
  const { t } = useTranslation();
  const { account } = useSession();
  const online = useOnline();
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <Pages.Navigator
        screenOptions={{ header }}
        screenLayout={({ children, navigation }) => (
          <CrashBoundary onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
            <AboveKeyboard>{children}</AboveKeyboard>
          </CrashBoundary>
        )}
      >
        {account ? (
          <>
            <Pages.Screen
              name="Tabs"
              component={WorkerTabs}
              options={{ headerShown: false }}
              // The keyboard covers the tab bar instead of lifting it.
              layout={({ children }) => children}
            />
            {findScreens(t)}
            {workScreens(t)}
            {accountScreens(t)}
          </>
        ) : (
          <Pages.Screen name="SignIn" component={SignInScreen} options={{ headerShown: false }} />
        )}
      </Pages.Navigator>
      <Toasts offline={!online} />
    </NavigationContainer>
  );
}
