import { StyleSheet, View } from 'react-native';

import { namedRecipeOf } from '@tea/core/dosing/pot';
import { logText } from '@tea/core/text/messages/log';
import { teaText } from '@tea/core/text/messages/tea';
import { sortByName } from '@tea/core/text/sortByName';
import { useAppSelector } from '@/hooks/store';
import { useBrewQuery } from '@/hooks/useBrewQuery';
import { useText } from '@/hooks/useText';
import { selectTeas } from '@/redux/bookSlice';
import { selectLoggedTypes } from '@/redux/services/database/logQueries';
import { Picker } from '../common/Picker';
import { space } from '../ui/theme';

const ALL = 'all';

type Props = { typeId: string | undefined; onChange: (typeId: string | undefined) => void };

export function TypeFilter({ typeId, onChange }: Props) {
  const t = useText();
  const teas = useAppSelector(selectTeas);
  const namesInBook = new Map(teas.map((tea) => [tea.type.id, namedRecipeOf(tea)]));
  const types = (useBrewQuery(selectLoggedTypes) ?? []).map((logged) => {
    const { brandName, typeName } = namesInBook.get(logged.typeId) ?? logged;
    return { id: logged.typeId, name: `${brandName} · ${typeName}` };
  });
  return (
    <View style={styles.filter}>
      <Picker
        label={t(teaText.type)}
        testID="log-filter"
        options={[
          { value: ALL, label: t(logText.allTypes) },
          ...sortByName(types).map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={typeId ?? ALL}
        onChange={(value) => onChange(value === ALL ? undefined : value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
