import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AlertsScreen } from '@/screens/alerts/AlertsScreen/AlertsScreen';
import { NotificationSettingsScreen } from '@/screens/alerts/NotificationSettingsScreen/NotificationSettingsScreen';
import { ChooseNameScreen } from '@/screens/auth/ChooseNameScreen/ChooseNameScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen/SignInScreen';
import { VerifyCodeScreen } from '@/screens/auth/VerifyCodeScreen/VerifyCodeScreen';
import { AddDeviceScreen } from '@/screens/devices/AddDeviceScreen/AddDeviceScreen';
import { DeviceSettingsScreen } from '@/screens/devices/DeviceSettingsScreen/DeviceSettingsScreen';
import { CreateHomeScreen } from '@/screens/homes/CreateHomeScreen/CreateHomeScreen';
import { FirstSyncScreen } from '@/screens/homes/FirstSyncScreen/FirstSyncScreen';
import { HomeSettingsScreen } from '@/screens/homes/HomeSettingsScreen/HomeSettingsScreen';
import { HomesScreen } from '@/screens/homes/HomesScreen/HomesScreen';
import { LockDetailScreen } from '@/screens/locks/LockDetailScreen/LockDetailScreen';
import { UnlockLogScreen } from '@/screens/log/UnlockLogScreen/UnlockLogScreen';
import { ProfileScreen } from '@/screens/me/ProfileScreen/ProfileScreen';
import { JoinHomeScreen } from '@/screens/members/JoinHomeScreen/JoinHomeScreen';
import { LockAccessScreen } from '@/screens/members/LockAccessScreen/LockAccessScreen';
import { MemberEditorScreen } from '@/screens/members/MemberEditorScreen/MemberEditorScreen';
import { MembersScreen } from '@/screens/members/MembersScreen/MembersScreen';
import { AddMethodScreen } from '@/screens/methods/AddMethodScreen/AddMethodScreen';
import { UnlockMethodsScreen } from '@/screens/methods/UnlockMethodsScreen/UnlockMethodsScreen';
import { RoomsScreen } from '@/screens/rooms/RoomsScreen/RoomsScreen';
import { SwitchDetailScreen } from '@/screens/switches/SwitchDetailScreen/SwitchDetailScreen';
import { TimerEditorScreen } from '@/screens/timers/TimerEditorScreen/TimerEditorScreen';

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
          <Stack.Screen name="Homes" component={HomesScreen} />
          <Stack.Screen name="HomeSettings" component={HomeSettingsScreen} />
          <Stack.Screen name="Rooms" component={RoomsScreen} />
          <Stack.Screen name="DeviceSettings" component={DeviceSettingsScreen} />
          <Stack.Screen name="Members" component={MembersScreen} />
          <Stack.Screen name="MemberEditor" component={MemberEditorScreen} />
          <Stack.Screen name="LockAccess" component={LockAccessScreen} />
          <Stack.Screen name="UnlockMethods" component={UnlockMethodsScreen} />
          <Stack.Screen name="Alerts" component={AlertsScreen} />
          <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
            <Stack.Screen name="AddDevice" component={AddDeviceScreen} />
            <Stack.Screen name="AddMethod" component={AddMethodScreen} />
            <Stack.Screen name="TimerEditor" component={TimerEditorScreen} />
          </Stack.Group>
        </>
      )}
      {(phase === 'needsHome' || phase === 'ready') && (
        <>
          <Stack.Screen name="CreateHome" component={CreateHomeScreen} />
          <Stack.Screen name="JoinHome" component={JoinHomeScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
