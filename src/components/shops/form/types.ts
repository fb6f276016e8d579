import type { LocalTime } from '@tea/core/places/localTime';

export type DayPickerProps = {
  label: string;
  /** Empty when no day is chosen. */
  value: LocalTime;
  testID: string;
  onChange: (day: LocalTime) => void;
};
