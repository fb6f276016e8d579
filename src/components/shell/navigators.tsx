import { Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from './TabBar';

const OPTIONS = { headerShown: false };

export function AppStack() {
  return <Stack screenOptions={OPTIONS} />;
}

export function AppTabs() {
  return (
    <Tabs
      screenOptions={OPTIONS}
      tabBar={({ state, navigation }) => (
        <TabBar current={state.routes[state.index]?.name} onChoose={navigation.navigate} />
      )}
    />
  );
}
