import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LogFilters } from '@/domain/logFilters';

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
  UnlockLog: LogFilters | undefined;
  SwitchDetail: { deviceId: string };
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation() by merging.
    interface RootParamList extends StackParamList {}
  }
}
