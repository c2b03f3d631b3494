import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from './components/shell/CrashGuard';
import { DeviceRoot } from './device/DeviceRoot';
import { watchDevice } from './device/network';
import { ConnectionProvider } from './hooks/useConnection';
import { RootNavigator } from './navigation/RootNavigator';
import { Feedback } from './screens/shell/Feedback';
import { SignInScreen } from './screens/signIn/SignInScreen';
import { WorkspacePickerScreen } from './screens/signIn/WorkspacePickerScreen';
import { loadSession, useAccount, useSession } from './stores/session';
import { fontFiles, ThemeProvider } from './theme';

function Entrance() {
  const { origin, token } = useSession();
  const workspaceId = useAccount((account) => account.workspaceId);

  if (!origin || !token) return <SignInScreen />;
  if (!workspaceId) return <WorkspacePickerScreen />;
  return (
    <ConnectionProvider
      key={`${token} ${workspaceId}`}
      origin={origin}
      token={token}
      workspaceId={workspaceId}
    >
      <RootNavigator />
    </ConnectionProvider>
  );
}

export function App() {
  const [hasFonts, fontError] = useFonts(fontFiles);
  const isLoaded = useSession((session) => session.isLoaded);
  // A browser swaps each font in when it arrives; a phone needs them before it draws.
  const isReady = isLoaded && (hasFonts || fontError !== null || Platform.OS === 'web');

  useEffect(() => {
    watchDevice();
    void loadSession();
  }, []);

  return (
    <DeviceRoot>
      <SafeAreaProvider>
        <ThemeProvider>
          <StatusBar style="auto" />
          <CrashGuard>{isReady && <Entrance />}</CrashGuard>
          <Feedback />
        </ThemeProvider>
      </SafeAreaProvider>
    </DeviceRoot>
  );
}
