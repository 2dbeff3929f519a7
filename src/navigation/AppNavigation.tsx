import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { ConfirmationProvider } from '../context/ConfirmationProvider';
import { GlossarySheetProvider } from '../context/GlossarySheetProvider';
import { useAppEffects } from '../hooks/useAppEffects';
import { useNavigationTheme } from '../theme/useNavigationTheme';
import { linking } from './linking';
import { RootNavigator } from './RootNavigator';

/** A separate component, so the effects' state changes do not re-render the navigator. */
function AppEffects() {
  useAppEffects();
  return null;
}

/** The navigation container, with the providers whose content uses navigation. */
export function AppNavigation() {
  return (
    <NavigationContainer linking={linking} theme={useNavigationTheme()}>
      <BottomSheetModalProvider>
        <ConfirmationProvider>
          <GlossarySheetProvider>
            <RootNavigator />
          </GlossarySheetProvider>
          <AppEffects />
        </ConfirmationProvider>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
