import BookOpen from 'lucide-react-native/icons/book-open';
import Coffee from 'lucide-react-native/icons/coffee';
import Settings from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { tabText } from '@tea/core/text/messages/tabs';
import { useText } from '@/hooks/useText';
import { SteepBar } from '../timer/SteepBar';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { makeStyles, radius, space } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const TABS = [
  { id: 'brew', route: 'index', icon: Coffee },
  { id: 'book', route: 'book', icon: BookOpen },
  { id: 'community', route: 'community', icon: Users },
  { id: 'shops', route: 'shops', icon: Store },
  { id: 'settings', route: 'settings', icon: Settings },
] as const;

type Choose = (route: string) => void;
type TabProps = (typeof TABS)[number] & { selected: boolean; onChoose: Choose };

function Tab({ id, route, icon, selected, onChoose }: TabProps) {
  const t = useText();
  const styles = useStyles();
  const ink = selected ? 'teaInk' : 'inkMuted';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      testID={`tab-${id}`}
      style={styles.tab}
      onPress={() => onChoose(route)}
    >
      <View style={[styles.pill, selected && styles.selectedPill]}>
        <Icon glyph={icon} color={ink} />
      </View>
      <Text
        variant={selected ? 'label' : 'caption'}
        color={ink}
        centered
        allowFontScaling={false}
        style={styles.label}
      >
        {t(tabText[id])}
      </Text>
    </Touchable>
  );
}

export function TabBar({ current, onChoose }: { current: string | undefined; onChoose: Choose }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="navigation">
      <SteepBar />
      <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
        {TABS.map((tab) => (
          <Tab key={tab.id} {...tab} selected={tab.route === current} onChoose={onChoose} />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', paddingVertical: space.xs },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.round },
  selectedPill: { backgroundColor: colors.teaWash },
  // Five labels share one row, so, as in the systems' own tab bars, they keep their size.
  label: { fontSize: 12, lineHeight: 20 },
}));
