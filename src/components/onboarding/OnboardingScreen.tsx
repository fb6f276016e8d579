import { Redirect } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonText } from '@tea/core/text/messages/common';
import { onboardingText } from '@tea/core/text/messages/onboarding';
import { useSetting } from '@/hooks/useSetting';
import { useText } from '@/hooks/useText';
import { TeaSetDrawing } from '../art/TeaSetDrawing';
import { Page } from '../common/Page';
import { VoiceChoices } from '../settings/VoiceChoices';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SaduBand } from '../ui/SaduBand';
import { Text } from '../ui/Text';

export function OnboardingScreen() {
  const t = useText();
  const [onboarded, setOnboarded] = useSetting('onboarded');
  const [step, setStep] = useState<'voice' | 'privacy'>('voice');
  if (onboarded) return <Redirect href="/" />;

  if (step === 'voice') {
    return (
      <Page
        title={t(onboardingText.welcome)}
        onBack={null}
        footer={
          <Button
            large
            label={t(commonText.next)}
            testID="onboarding-next"
            onPress={() => setStep('privacy')}
          />
        }
      >
        <SaduBand />
        <VoiceChoices />
      </Page>
    );
  }
  return (
    <Page
      title={t(commonText.appName)}
      onBack={() => setStep('voice')}
      footer={
        <Button
          large
          label={t(onboardingText.begin)}
          testID="onboarding-next"
          onPress={() => setOnboarded(true)}
        />
      }
    >
      <View style={styles.drawing}>
        <TeaSetDrawing size={200} />
      </View>
      <Text variant="heading" centered>
        {t(onboardingText.promise)}
      </Text>
      <Card flush>
        <ListRow
          icon={MapPin}
          title={t(onboardingText.locationTitle)}
          detail={t(onboardingText.locationBody)}
        />
        <ListRow
          icon={ShieldCheck}
          title={t(onboardingText.accountTitle)}
          detail={t(onboardingText.accountBody)}
        />
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  drawing: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
