import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonText } from '@tea/core/text/messages/common';
import { goBack } from '@/hooks/navigation';
import { useText } from '@/hooks/useText';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { makeStyles, space, TARGET } from '../ui/theme';

type Props = {
  title: string;
  /** A tab has no back button, and the tab bar clears the home bar for it. */
  tab?: boolean;
  /** Null when there is nowhere to go back to. */
  onBack?: (() => void) | null;
  /** Icon buttons at the end of the title row. */
  actions?: ReactNode;
  /** The main action, which stays in view under the content. */
  footer?: ReactNode;
  /** Off when the content is a list, or lays itself out. It then gets no padding. */
  scrolls?: boolean;
  testID?: string;
  children: ReactNode;
};

export function Page({
  title,
  tab,
  onBack = goBack,
  actions,
  footer,
  scrolls = true,
  testID,
  children,
}: Props) {
  const t = useText();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="main"
      testID={testID}
      style={[styles.page, { paddingTop: top }]}
    >
      <Row gap="xs" style={[styles.header, (tab || !onBack) && styles.titleFirst]}>
        {!tab && onBack && (
          <IconButton icon={ArrowRight} label={t(commonText.back)} testID="back" onPress={onBack} />
        )}
        <Text variant="title" role="heading" aria-level={1} testID="page-title" style={styles.fill}>
          {title}
        </Text>
        {actions}
      </Row>
      {scrolls ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      {!tab && <View style={{ height: bottom }} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  header: { minHeight: TARGET + space.sm, paddingStart: space.xs, paddingEnd: space.sm },
  titleFirst: { paddingStart: space.lg },
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
}));
