import { type ReactNode, useEffect } from 'react';
import {
  Keyboard,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../constants/colors';
import { spacing } from '../constants/layout';
import { useBackButton } from '../hooks/useBackButton';
import { OverlayPortal } from './OverlayHost';

interface Props {
  title: string;
  onClose(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * The base of every sheet and dialog. It is open for as long as it is mounted, and is drawn
 * inside the app's own view, unlike a native modal, so that the PIN lock covers it.
 * Keep a text field's state in a component inside it, or keystrokes are dropped.
 */
export function Overlay({ title, onClose, style, children }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <OverlayPortal>
      <View
        role="dialog"
        aria-modal
        // View does not translate aria-modal for iOS.
        accessibilityViewIsModal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          StyleSheet.absoluteFill,
          { paddingTop: top + spacing.medium },
          style,
        ]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        {children}
      </View>
    </OverlayPortal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
});
