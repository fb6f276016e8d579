import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Platform } from 'react-native';

import { sayLocalTime } from '@tea/core/places/sayPlace';
import { placeFormText } from '@tea/core/text/messages/placeForm';
import { useText } from '@/hooks/useText';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { Wrap } from '../../ui/layout';
import { useColors } from '../../ui/theme';
import type { DayPickerProps } from './types';

export function DayPicker({ label, value, testID, onChange }: DayPickerProps) {
  const t = useText();
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const shown = value ? sayLocalTime(t, value) : t(placeFormText.pickDay);
  const choose = (date: Date) => onChange(format(date, 'yyyy-MM-dd'));

  function toggle() {
    // The iOS calendar opens on today, and tells nothing when today is tapped.
    if (Platform.OS === 'ios' && !value) choose(new Date());
    setOpen(!open);
  }

  return (
    <>
      <Wrap>
        <Chip
          icon={CalendarDays}
          label={shown}
          aria-label={`${label}: ${shown}`}
          aria-expanded={open}
          testID={testID}
          onPress={toggle}
        />
        {value !== '' && (
          <IconButton
            icon={X}
            label={t(placeFormText.clearDay)}
            onPress={() => {
              setOpen(false);
              onChange('');
            }}
          />
        )}
      </Wrap>
      {open && (
        <DateTimePicker
          display="inline"
          value={value ? parseISO(value) : new Date()}
          accentColor={colors.tea}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, date) => {
            setOpen(false);
            choose(date);
          }}
        />
      )}
    </>
  );
}
