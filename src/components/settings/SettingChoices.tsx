import type { Settings } from '@tea/core/model/settings';
import { useSetting } from '@/hooks/useSetting';
import { Choices } from '../ui/Choices';
import { Section } from '../ui/Section';

type ChoiceKey = 'address' | 'digits' | 'sugarUnit';

type Props<Key extends ChoiceKey> = {
  setting: Key;
  title: string;
  values: readonly Settings[Key][];
  labelOf: (value: Settings[Key]) => string;
};

export function SettingChoices<Key extends ChoiceKey>({
  setting,
  title,
  values,
  labelOf,
}: Props<Key>) {
  const [chosen, choose] = useSetting(setting);
  const options = values.map((value) => ({
    value,
    label: labelOf(value),
    testID: `${setting}-${value}`,
  }));
  return (
    <Section title={title}>
      <Choices label={title} options={options} value={chosen} onChange={choose} />
    </Section>
  );
}
