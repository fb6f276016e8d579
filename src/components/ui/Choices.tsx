import { Chip } from './Chip';
import { Wrap } from './layout';

export type Option<Value> = { value: Value; label: string; testID?: string };

type Props<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
};

/** One of a few, as chips. `label` names the group for screen readers. */
export function Choices<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <Wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          testID={option.testID}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Wrap>
  );
}
