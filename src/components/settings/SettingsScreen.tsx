import { router } from 'expo-router';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Scale from 'lucide-react-native/icons/scale';

import { SUGAR_UNITS } from '@tea/core/dosing/measures';
import { DIGIT_SETS, inDigits } from '@tea/core/text/digits';
import { kitchenText } from '@tea/core/text/messages/kitchen';
import { tabText } from '@tea/core/text/messages/tabs';
import { vesselText } from '@tea/core/text/messages/vessels';
import { voiceText } from '@tea/core/text/messages/voice';
import { useText } from '@/hooks/useText';
import { AccountSection } from '../account/AccountSection';
import { AlertsSection } from '../alerts/AlertsSection';
import { Page } from '../common/Page';
import { CommunitySection } from '../community/CommunitySection';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { MoreSettings } from './MoreSettings';
import { SettingChoices } from './SettingChoices';
import { VoiceChoices } from './VoiceChoices';

export function SettingsScreen() {
  const t = useText();
  return (
    <Page tab title={t(tabText.settings)}>
      <AccountSection />
      <VoiceChoices />
      <SettingChoices
        setting="digits"
        title={t(voiceText.digits)}
        values={DIGIT_SETS}
        labelOf={(digits) => inDigits('123', digits)}
      />
      <SettingChoices
        setting="sugarUnit"
        title={t(kitchenText.sugarUnit)}
        values={SUGAR_UNITS}
        labelOf={(unit) => t(kitchenText[unit])}
      />
      <Card flush>
        <ListRow
          icon={Scale}
          title={t(kitchenText.measures)}
          testID="open-measures"
          onPress={() => router.push('/measures')}
        />
        <ListRow
          icon={GlassWater}
          title={t(vesselText.title)}
          testID="open-vessels"
          onPress={() => router.push('/vessels')}
        />
      </Card>
      <AlertsSection />
      <CommunitySection />
      <MoreSettings />
    </Page>
  );
}
