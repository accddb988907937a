import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ChooseNameScreen } from '@/screens/auth/ChooseNameScreen/ChooseNameScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen/SignInScreen';
import { VerifyCodeScreen } from '@/screens/auth/VerifyCodeScreen/VerifyCodeScreen';
import { CreateHomeScreen } from '@/screens/homes/CreateHomeScreen/CreateHomeScreen';
import { FirstSyncScreen } from '@/screens/homes/FirstSyncScreen/FirstSyncScreen';
import { LockDetailScreen } from '@/screens/locks/LockDetailScreen/LockDetailScreen';
import { UnlockLogScreen } from '@/screens/log/UnlockLogScreen/UnlockLogScreen';
import { SwitchDetailScreen } from '@/screens/switches/SwitchDetailScreen/SwitchDetailScreen';

import { TabNavigator } from './TabNavigator';
import type { StackParamList } from './types';

export type AppPhase = 'signedOut' | 'needsName' | 'needsSnapshot' | 'needsHome' | 'ready';

const Stack = createNativeStackNavigator<StackParamList>();

/** The first screen of a phase is its initial one. */
export function StackNavigator({ phase }: { phase: AppPhase }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {phase === 'signedOut' && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        </>
      )}
      {phase === 'needsName' && <Stack.Screen name="ChooseName" component={ChooseNameScreen} />}
      {phase === 'needsSnapshot' && <Stack.Screen name="FirstSync" component={FirstSyncScreen} />}
      {phase === 'ready' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="LockDetail" component={LockDetailScreen} />
          <Stack.Screen name="UnlockLog" component={UnlockLogScreen} />
          <Stack.Screen name="SwitchDetail" component={SwitchDetailScreen} />
        </>
      )}
      {(phase === 'needsHome' || phase === 'ready') && (
        <Stack.Screen name="CreateHome" component={CreateHomeScreen} />
      )}
    </Stack.Navigator>
  );
}
