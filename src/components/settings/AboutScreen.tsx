import Constants from 'expo-constants';

import { leftToRight } from '@tea/core/text/direction';
import type { Message } from '@tea/core/text/message';
import { aboutText, creditText, privacyText } from '@tea/core/text/messages/about';
import { commonText } from '@tea/core/text/messages/common';
import { moreSettingsText } from '@tea/core/text/messages/moreSettings';
import { useText } from '@/hooks/useText';
import { TeaSetDrawing } from '../art/TeaSetDrawing';
import { Page } from '../common/Page';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Contact } from './Contact';

function Paragraphs({ title, messages }: { title: Message; messages: Record<string, Message> }) {
  const t = useText();
  return (
    <Section title={t(title)}>
      <Card>
        {Object.values(messages).map((message) => (
          <Text key={message.key} variant="caption">
            {t(message)}
          </Text>
        ))}
      </Card>
    </Section>
  );
}

export function AboutScreen() {
  const t = useText();
  const version = Constants.expoConfig?.version;
  return (
    <Page title={t(moreSettingsText.about)}>
      <EmptyState
        art={<TeaSetDrawing size={120} />}
        title={t(commonText.appName)}
        body={version && t(aboutText.version, { version: leftToRight(version) })}
      />
      <Paragraphs title={aboutText.privacy} messages={privacyText} />
      <Section title={t(aboutText.contact)}>
        <Contact />
      </Section>
      <Paragraphs title={aboutText.credits} messages={creditText} />
    </Page>
  );
}
