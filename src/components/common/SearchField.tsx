import { MAX_CHARS } from '@tea/core/model/ranges';
import { commonText } from '@tea/core/text/messages/common';
import { useText } from '@/hooks/useText';
import { Input } from '../ui/Input';

export function SearchField({
  value,
  onChange,
}: {
  value: string;
  onChange: (query: string) => void;
}) {
  const t = useText();
  const label = t(commonText.search);
  return (
    <Input
      label={label}
      placeholder={label}
      inputMode="search"
      autoCorrect={false}
      maxLength={MAX_CHARS.search}
      testID="search"
      value={value}
      onChangeText={onChange}
    />
  );
}
