import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/common/Icon';
import { usePalette } from '@/hooks/usePalette';
import { useAccount } from '@/hooks/useRecords';
import type { TabRoutes } from '@/types/navigation.types';
import { font } from '@/utils/tokens';

import { deferred } from '../deferred';
import { HomeScreen } from './HomeScreen';

const Tabs = createBottomTabNavigator<TabRoutes>();
const ClassesScreen = deferred('ClassesScreen');
const SettingsScreen = deferred('SettingsScreen');

function tab(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    // Without this, iOS announces the tab's position in English.
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Icon name={icon} size={24} tone={focused ? 'green' : 'quiet'} />,
  };
}

export function AdultTabs() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const account = useAccount();
  if (account.isPending) return null;
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.green,
        tabBarInactiveTintColor: palette.quiet,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: font.adultBold, fontWeight: 'normal', fontSize: 13, lineHeight: 18 },
        tabBarStyle: { height: 60 + bottom },
      }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} options={tab(t('home.tabs.home'), 'home')} />
      {account.data?.role === 'teacher' && (
        <Tabs.Screen name="Classes" component={ClassesScreen} options={tab(t('classes.title'), 'users')} />
      )}
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab(t('home.tabs.settings'), 'settings')}
      />
    </Tabs.Navigator>
  );
}
