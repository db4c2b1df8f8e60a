import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import AppFrame from './src/components/AppFrame';
import OverlayHost from './src/components/overlay/OverlayHost';
import CrashBoundary from './src/features/crash/CrashBoundary';
import NoticeCard from './src/features/sharing/components/NoticeCard';
import SyncContext from './src/features/sharing/SyncContext';
import RootStack from './src/navigation/RootStack';
import { navigationTheme, paperTheme } from './src/theme/libraryThemes';

/** Takes what `launch` returns. */
const App = ({ store, open, sync, sample }) => (
  <GestureHandlerRootView>
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider theme={paperTheme}>
            <StatusBar barStyle="light-content" />
            <CrashBoundary>
              <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
                <OverlayHost>
                  <AppFrame sample={sample} onRetry={open}>
                    <NoticeCard />
                    <SyncContext value={sync}>
                      <RootStack />
                    </SyncContext>
                  </AppFrame>
                </OverlayHost>
              </NavigationContainer>
            </CrashBoundary>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </Provider>
  </GestureHandlerRootView>
);

export default App;
