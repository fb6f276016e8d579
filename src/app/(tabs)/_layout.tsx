import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';

import { tabsProps } from '@/components/shell/navigatorProps';
import { TabBar } from '@/components/shell/TabBar';
import { useSetting } from '@/hooks/useSetting';

export default function TabsLayout() {
  const [onboarded] = useSetting('onboarded');
  if (!onboarded) return <Redirect href="/onboarding" />;
  return <Tabs {...tabsProps} tabBar={(props) => <TabBar {...props} />} />;
}
