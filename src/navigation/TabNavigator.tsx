import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui';
import { HomeScreen } from '@/screens/homes/HomeScreen/HomeScreen';
import { SmartLockScreen } from '@/screens/locks/SmartLockScreen/SmartLockScreen';
import { MeScreen } from '@/screens/me/MeScreen/MeScreen';
import { typography, useTheme } from '@/theme';

import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 58;

const Tabs = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  icon: 'home' | 'lock-closed' | 'person',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
    ),
  };
}

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: typography.caption,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t('common.tabs.home'), 'home')}
      />
      <Tabs.Screen
        name="SmartLock"
        component={SmartLockScreen}
        options={createTabOptions(t('common.tabs.smartLock'), 'lock-closed')}
      />
      <Tabs.Screen name="Me" component={MeScreen} options={createTabOptions(t('common.tabs.me'), 'person')} />
    </Tabs.Navigator>
  );
}
