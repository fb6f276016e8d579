import { teaSet } from '@tea/core/art/teaSet';
import { useScheme } from '../ui/theme';
import { Drawing } from './Drawing';

export function TeaSetDrawing({ size }: { size: number }) {
  return <Drawing art={teaSet(useScheme())} width={size} />;
}
