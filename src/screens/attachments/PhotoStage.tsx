import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '../../components/Header';
import { Overlay } from '../../components/Overlay';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';

interface Props {
  title: string;
  onClose(): void;
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A whole screen for the camera or a photo. It lies over the form, which so keeps what was typed. */
export function PhotoStage({
  title,
  onClose,
  actions,
  footer,
  children,
}: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.screen,
          { paddingBottom: bottom },
        ]}
      >
        <Header title={title} onBack={onClose} actions={actions} />
        <View style={styles.stage}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.surface },
  stage: { flex: 1, justifyContent: 'center', backgroundColor: colors.text },
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
  },
});
