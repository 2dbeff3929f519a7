import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/shell/ErrorBoundary';
import { InterruptedActionProvider } from './src/context/InterruptedActionContext';
import { ServicesContext } from './src/context/ServicesContext';
import { SettingsProvider } from './src/context/SettingsProvider';
import { SnackbarProvider } from './src/context/SnackbarProvider';
import { StoreProvider } from './src/context/StoreProvider';
import { AppNavigation } from './src/navigation/AppNavigation';
import { RecoveryScreen } from './src/screens/shell/RecoveryScreen';
import type { Services } from './src/services/Services';

export function App({ services }: { services: Services }) {
  function renderRecoveryScreen(restart: () => void) {
    return (
      <RecoveryScreen
        supportEmail={services.supportEmail}
        onRestart={restart}
      />
    );
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ErrorBoundary
            onError={services.crashReporter.reportError}
            renderFallback={renderRecoveryScreen}
          >
            <ServicesContext value={services}>
              <StoreProvider>
                <SettingsProvider>
                  <SnackbarProvider>
                    <InterruptedActionProvider>
                      <AppNavigation />
                    </InterruptedActionProvider>
                  </SnackbarProvider>
                </SettingsProvider>
              </StoreProvider>
            </ServicesContext>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
