import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/layout';
import { makeStyles, radius, space } from '../ui/theme';

type Props = { testID: string; closeLabel: string; onClose: () => unknown; children: ReactNode };

export function ClosableCard({ testID, closeLabel, onClose, children }: Props) {
  const styles = useStyles();
  return (
    <Row testID={testID} style={styles.card}>
      {children}
      <IconButton
        icon={X}
        color="inkMuted"
        label={closeLabel}
        testID={`close-${testID}`}
        onPress={onClose}
      />
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    gap: 0,
    paddingStart: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.brassWash,
  },
}));
