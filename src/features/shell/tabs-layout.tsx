import { Tabs } from 'expo-router/js-tabs';
import Clock from 'lucide-react-native/icons/clock';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/ui/theme';

import { screenLayout } from './screen-layout';

const TABS = [
  { name: 'index', title: 'Map', icon: MapIcon },
  { name: 'trails', title: 'Trails', icon: Route },
  { name: 'recent', title: 'Recent', icon: Clock },
  { name: 'settings', title: 'Settings', icon: Settings },
];

const TAB_BAR_HEIGHT = 56;
const LABEL_HEIGHT = 16;

export function TabsLayout(): ReactNode {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  // Android's labels grow with the text size. iOS magnifies one on a long press instead.
  const growth = Platform.OS === 'android' ? LABEL_HEIGHT * (fontScale - 1) : 0;
  return (
    <Tabs
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.quiet,
        tabBarStyle: { height: TAB_BAR_HEIGHT + growth + bottom },
        tabBarLabelStyle: { fontSize: 12, lineHeight: LABEL_HEIGHT, fontWeight: '600' },
      }}
    >
      {TABS.map(({ name, title, icon: Glyph }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ color }) => <Glyph aria-hidden size={22} color={color} />,
          }}
        />
      ))}
    </Tabs>
  );
}
