import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors';
import { radii, sizes, spacing } from '../constants/layout';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsHelper } from '../hooks/useRole';
import { showToast, useToast } from '../store/toast';
import { Button } from './Button';
import { Text } from './Text';

/** It takes room of its own on the screen in front, so that it never covers a button. */
export const ToastBar = memo(function ToastBar(): ReactNode {
  const isHelper = useIsHelper();
  // A job that the owner started can offer its Undo after the helper has unlocked.
  const toast = useToast(state =>
    isHelper && state.toast?.action ? undefined : state.toast,
  );
  const isFocused = useIsFocused();
  useAnnouncement(isFocused && toast?.message);
  if (!isFocused || !toast) return null;
  const { message, action } = toast;
  const act = (): void => {
    showToast(undefined);
    action?.onPress();
  };
  return (
    <View role="status" aria-live="polite" style={styles.toast}>
      <Text tone="inverse" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          look="accent"
          onPress={act}
          style={styles.action}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  toast: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    margin: spacing.small,
    padding: spacing.tiny,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  message: {
    flex: 1,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tiny,
  },
  action: { minHeight: sizes.touch, maxWidth: '50%' },
});
