import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { isolate } from '@tea/core/text/direction';
import { commonText } from '@tea/core/text/messages/common';
import { searchFor } from '@tea/core/text/searchKey';
import { useText } from '@/hooks/useText';
import { Button } from '../ui/Button';
import { CheckRow } from '../ui/CheckRow';
import type { Option } from '../ui/Choices';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { makeStyles, radius, space, TARGET } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { SearchField } from './SearchField';

const SEARCH_FROM_OPTIONS = 4;

type Props = {
  label: string;
  options: Option<string>[];
  value: string;
  onChange: (value: string) => unknown;
  testID?: string;
};

/** One of many: shows the choice, and opens a list to search. */
export function Picker({ label, options, value, onChange, testID }: Props) {
  const t = useText();
  const styles = useStyles();
  const [query, setQuery] = useState<string>();
  const close = () => setQuery(undefined);
  const matches = searchFor(query ?? '');

  return (
    <>
      <Touchable
        aria-haspopup="dialog"
        aria-expanded={query !== undefined}
        testID={testID}
        style={styles.picker}
        onPress={() => setQuery('')}
      >
        <View style={styles.words}>
          <Text variant="caption" color="inkMuted">
            {label}
          </Text>
          <Text variant="strong">
            {isolate(options.find((option) => option.value === value)?.label ?? '')}
          </Text>
        </View>
        <Icon glyph={ChevronDown} color="inkMuted" size={18} />
      </Touchable>
      {query !== undefined && (
        <Dialog
          title={label}
          scrolls={false}
          onClose={close}
          actions={
            <Button kind="secondary" label={t(commonText.close)} testID="dismiss" onPress={close} />
          }
        >
          {options.length >= SEARCH_FROM_OPTIONS && (
            <SearchField value={query} onChange={setQuery} />
          )}
          <FlatList
            role="radiogroup"
            aria-label={label}
            keyboardShouldPersistTaps="handled"
            data={options.filter((option) => matches(option.label))}
            keyExtractor={(option) => option.value}
            ListEmptyComponent={
              <Text color="inkMuted" centered>
                {t(commonText.noMatches)}
              </Text>
            }
            renderItem={({ item }) => (
              <CheckRow
                role="radio"
                title={isolate(item.label)}
                testID={item.testID}
                checked={item.value === value}
                onChange={() => {
                  close();
                  onChange(item.value);
                }}
              />
            )}
          />
        </Dialog>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  picker: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  words: { flex: 1 },
}));
