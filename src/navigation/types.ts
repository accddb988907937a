import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LogParams } from '@/domain/logFilters';
import type { MethodKind } from '@/domain/unlockMethods';

export type TabParamList = {
  Home: undefined;
  SmartLock: undefined;
  Me: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  VerifyCode: { email: string };
  ChooseName: undefined;
  FirstSync: undefined;
  CreateHome: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  LockDetail: { deviceId: string };
  UnlockLog: LogParams | undefined;
  SwitchDetail: { deviceId: string };
  Homes: undefined;
  HomeSettings: { homeId: string };
  Rooms: undefined;
  AddDevice: undefined;
  DeviceSettings: { deviceId: string };
  Members: undefined;
  MemberEditor: { membershipId: string };
  LockAccess: { deviceId: string };
  UnlockMethods: { deviceId: string };
  AddMethod: { deviceId: string; kind: MethodKind; failedMethodId?: string };
  TimerEditor: { deviceId: string; timerId?: string };
  Alerts: undefined;
  NotificationSettings: undefined;
  Profile: undefined;
  JoinHome: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation() by merging.
    interface RootParamList extends StackParamList {}
  }
}
