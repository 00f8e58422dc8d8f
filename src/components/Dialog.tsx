import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors } from '../constants/colors';
import { radii, spacing } from '../constants/layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  onClose(): void;
  /** Its buttons, and anything else. */
  children: ReactNode;
}

export function Dialog({
  title,
  message,
  onClose,
  children,
}: Props): ReactNode {
  return (
    <Overlay title={title} onClose={onClose} style={styles.overlay}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <Text role="heading" variant="title">
          {title}
        </Text>
        {message ? <Text>{message}</Text> : null}
        {children}
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingBottom: 2 * spacing.large,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.medium, padding: spacing.gutter },
});
