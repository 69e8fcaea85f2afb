import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/common/Icon';
import { TabBar } from '@/components/common/TabBar';

function createTabOptions(
  title: string,
  icon: 'car-sport' | 'notifications' | 'star' | 'person',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, color, size }) => (
      <Icon name={focused ? icon : `${icon}-outline`} color={color} size={size} />
    ),
  };
}

export default function TabLayout(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" options={createTabOptions(t('common.tabs.restAreas'), 'car-sport')} />
      <Tabs.Screen name="alerts" options={createTabOptions(t('common.tabs.alerts'), 'notifications')} />
      <Tabs.Screen name="premium" options={createTabOptions(t('common.tabs.premium'), 'star')} />
      <Tabs.Screen name="profile" options={createTabOptions(t('common.tabs.profile'), 'person')} />
    </Tabs>
  );
}
