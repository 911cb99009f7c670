import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type React from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppLock } from '@/components/app/AppLock';
import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { NoticeAnnouncer } from '@/components/app/NoticeAnnouncer';
import { StoreGate } from '@/components/app/StoreGate';
import { ReducedMotionContext, useSystemReducedMotion } from '@/hooks/useReducedMotion';
import { ServicesContext } from '@/hooks/useServices';
import RootNavigator from '@/navigation/RootNavigator';
import type { Runtime } from '@/store/startRuntime';
import { COLORS } from '@/theme';
import { FONT_ASSETS } from '@/theme/fontAssets';

const App: React.FC<Runtime> = ({ services, loadStore }) => {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isMotionReduced = useSystemReducedMotion();

  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ReducedMotionContext value={isMotionReduced}>
            <StoreGate loadStore={loadStore}>
              <NoticeAnnouncer />
              <AppLock services={services}>
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
              </AppLock>
            </StoreGate>
          </ReducedMotionContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.background },
});
