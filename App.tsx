import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorBoundary } from "./src/components/ErrorBoundary";
import { KeyboardProvider } from "./src/components/keyboard";
import { LockCover } from "./src/components/LockCover";
import { StartupGate } from "./src/components/StartupGate";
import { AppNavigator } from "./src/navigation/AppNavigator";

export function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ErrorBoundary>
            <StartupGate>
              <LockCover>
                <AppNavigator />
              </LockCover>
            </StartupGate>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
