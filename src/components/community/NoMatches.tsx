import SearchX from 'lucide-react-native/icons/search-x';

import { commonText } from '@tea/core/text/messages/common';
import { useText } from '@/hooks/useText';
import { EmptyState } from '../ui/EmptyState';

export function NoMatches() {
  const t = useText();
  return <EmptyState icon={SearchX} title={t(commonText.noMatches)} testID="no-matches" />;
}
