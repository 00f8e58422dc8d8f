import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors';
import { radii, spacing } from '../constants/layout';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTranslation } from '../hooks/useTranslation';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  /** With none, nothing shows. */
  message: string | false | undefined;
  kind?: keyof typeof ICONS;
  action?: { label: string; onPress(): void };
  onDismiss?: () => void;
  /** Adds gutters, for use among rows. */
  inset?: boolean;
}

const ICONS = {
  info: 'information-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
} as const;

/** An inline explanation, warning or error. */
export function Notice({
  message,
  kind = 'info',
  action,
  onDismiss,
  inset,
}: Props): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(kind !== 'info' && message);
  if (!message) return null;
  return (
    <View
      role={kind === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, styles[kind], inset && styles.inset]}
    >
      <Icon name={ICONS[kind]} tone={kind === 'error' ? 'out' : 'plain'} />
      <View style={styles.words}>
        <Text
          variant="detail"
          style={[styles.message, action && styles.overAction]}
        >
          {message}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="row" tone="primary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          tone="secondary"
          label={t('common.dismiss')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.medium,
    borderRadius: radii.control,
  },
  info: { backgroundColor: colors.strip },
  warning: { backgroundColor: colors.warningFill },
  error: { backgroundColor: colors.errorFill },
  inset: { marginHorizontal: spacing.gutter, marginVertical: spacing.small },
  words: { flex: 1, paddingHorizontal: spacing.small },
  message: { paddingVertical: 10 },
  overAction: { paddingBottom: 0 },
  action: { justifyContent: 'center' },
});
