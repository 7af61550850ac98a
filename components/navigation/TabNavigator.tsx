import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import { Activity, type PropsWithChildren } from 'react';

import { TabBar } from './TabBar';

/** A tab out of sight keeps its state but stops redrawing, so it never slows a tap on another. */
function WhileCurrent({ routeKey, children }: PropsWithChildren<{ routeKey: string }>) {
  const isCurrent = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  return <Activity mode={isCurrent ? 'visible' : 'hidden'}>{children}</Activity>;
}

export function TabNavigator() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ route, children }) => (
        <WhileCurrent routeKey={route.key}>{children}</WhileCurrent>
      )}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
