import { Redirect } from 'expo-router';

import { AppTabs } from '@/components/shell/navigators';
import { useSetting } from '@/hooks/useSetting';

export default function TabsLayout() {
  const [onboarded] = useSetting('onboarded');
  if (!onboarded) return <Redirect href="/onboarding" />;
  return <AppTabs />;
}
