import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/components/common/CrashBoundary';
import { Loaded, MascotMessage } from '@/components/common/States';
import { ToastHost } from '@/components/common/ToastHost';
import { useChildMode } from '@/core/childMode';
import { settingsProblem, useSession } from '@/core/session';
import { queryClient } from '@/hooks/queryClient';
import { PaletteContext } from '@/hooks/usePalette';
import { useChildFonts, useRestoredAccount, useStartup } from '@/hooks/useStartup';
import { darkPalette, lightPalette } from '@/utils/tokens';

import { AdultNavigator } from './AdultNavigator';
import { deferred, loadDeferredScreens } from './deferred';

const ChildMode = deferred('ChildModeScreen');

function useIsChildMode(): boolean {
  const accountId = useSession((session) => session.accountId);
  return useChildMode((mode) => mode.task !== null && mode.accountId === accountId);
}

function Screens() {
  const isChildMode = useIsChildMode();
  // Fetched once the first screen is drawn, so that nothing later waits on the network.
  const childFonts = useChildFonts();
  useEffect(() => loadDeferredScreens(), []);
  return isChildMode ? <Loaded query={childFonts}>{() => <ChildMode />}</Loaded> : <AdultNavigator />;
}

function Started() {
  const { t } = useTranslation();
  const accountId = useSession((session) => session.accountId);
  const restored = useRestoredAccount(accountId);
  const problem = settingsProblem();
  if (problem)
    return (
      <MascotMessage
        pose="rest"
        title={t('common.settings.title')}
        message={t(`common.settings.${problem}`)}
      />
    );
  return <Loaded query={restored}>{() => <Screens key={accountId} />}</Loaded>;
}

export function Root() {
  const isChildMode = useIsChildMode();
  const isDark = useColorScheme() === 'dark' && !isChildMode;
  const palette = isDark ? darkPalette : lightPalette;
  const startup = useStartup();
  return (
    <QueryClientProvider client={queryClient}>
      <PaletteContext value={palette}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          <View style={{ flex: 1, backgroundColor: palette.page }}>
            <CrashBoundary>
              <Loaded query={startup}>{() => <Started />}</Loaded>
            </CrashBoundary>
          </View>
          <ToastHost />
        </SafeAreaProvider>
      </PaletteContext>
    </QueryClientProvider>
  );
}
