import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';

import { FocusedOnly } from '@/components/shell/FocusedOnly';
import { TabBar } from '@/components/shell/TabBar';
import { useSetting } from '@/hooks/useSetting';

export default function TabsLayout() {
  const [onboarded] = useSetting('onboarded');
  if (!onboarded) return <Redirect href="/onboarding" />;
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <FocusedOnly>{children}</FocusedOnly>}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
