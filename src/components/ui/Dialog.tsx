import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { rightToLeft } from './rightToLeft';
import { Text } from './Text';
import { COLUMN_WIDTH, makeStyles, radius, space } from './theme';

type Props = {
  title: string;
  onClose: () => void;
  /** The buttons, which stay in view. One of them must close the dialog. */
  actions: ReactNode;
  /** Off when the content is a list that scrolls by itself. */
  scrolls?: boolean;
  testID?: string;
  children?: ReactNode;
};

/** A sheet at the bottom of the screen, within a thumb's reach. It is open while it is mounted. */
export function Dialog({ title, onClose, actions, scrolls = true, testID, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        {...rightToLeft}
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + space.xxl }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View testID={testID} style={[styles.sheet, { paddingBottom: insets.bottom + space.lg }]}>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {scrolls && children ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <View style={styles.actions}>{actions}</View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    gap: space.md,
    padding: space.lg,
    borderTopStartRadius: radius.lg,
    borderTopEndRadius: radius.lg,
    backgroundColor: colors.ground,
  },
  content: { gap: space.md, padding: 2 },
  actions: { gap: space.sm },
}));
