import { sayDoseName } from '@tea/core/book/sayDose';
import type { Tea } from '@tea/core/dosing/pot';
import { teaText } from '@tea/core/text/messages/tea';
import { useScreenSelector } from '@/hooks/useScreenSelector';
import { useSetting } from '@/hooks/useSetting';
import { useText } from '@/hooks/useText';
import { selectTeas } from '@/redux/bookSlice';
import { Picker } from '../common/Picker';
import { Choices } from '../ui/Choices';
import { Columns } from '../ui/layout';

const optionsFor = (rows: { id: string; name: string }[]) =>
  [...new Set(rows)].map(({ id, name }) => ({ value: id, label: name }));

export function TeaPickers({ tea }: { tea: Tea }) {
  const t = useText();
  const teas = useScreenSelector(selectTeas);
  const [, chooseDose] = useSetting('lastDoseId');
  const ofBrand = teas.filter(({ brand }) => brand === tea.brand);
  const ofType = ofBrand.filter(({ type }) => type === tea.type);

  const picker = (level: 'brand' | 'type', among: Tea[]) => (
    <Picker
      label={t(teaText[level])}
      testID={`${level}-picker`}
      options={optionsFor(among.map((each) => each[level]))}
      value={tea[level].id}
      onChange={(id) =>
        id !== tea[level].id &&
        chooseDose(among.find((each) => each[level].id === id)?.dose.id ?? null)
      }
    />
  );

  return (
    <>
      <Columns>
        {picker('brand', teas)}
        {picker('type', ofBrand)}
      </Columns>
      {ofType.length > 1 && (
        <Choices
          label={t(teaText.dose)}
          options={ofType.map(({ dose }, index) => ({
            value: dose.id,
            label: sayDoseName(t, dose, index),
          }))}
          value={tea.dose.id}
          onChange={chooseDose}
        />
      )}
    </>
  );
}
