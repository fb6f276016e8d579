import { voiceText } from '@tea/core/text/messages/voice';
import { createTranslator } from '@tea/core/text/translator';
import { ADDRESSES, LANGUAGES } from '@tea/core/text/voice';
import { useSetting } from '@/hooks/useSetting';
import { useText } from '@/hooks/useText';
import { Card } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import { Section } from '../ui/Section';
import { SettingChoices } from './SettingChoices';

/** The dialect, each with a line in its own words, and the form of address. */
export function VoiceChoices() {
  const t = useText();
  const [chosen, choose] = useSetting('language');
  return (
    <>
      <Section title={t(voiceText.language)}>
        <Card flush role="radiogroup" aria-label={t(voiceText.language)}>
          {LANGUAGES.map((language) => (
            <CheckRow
              key={language}
              role="radio"
              title={t(voiceText[language])}
              detail={createTranslator({ ...t.voice, language })(voiceText.sample)}
              testID={`language-${language}`}
              checked={language === chosen}
              onChange={() => choose(language)}
            />
          ))}
        </Card>
      </Section>
      <SettingChoices
        setting="address"
        title={t(voiceText.address)}
        values={ADDRESSES}
        labelOf={(address) => t(voiceText[address])}
      />
    </>
  );
}
