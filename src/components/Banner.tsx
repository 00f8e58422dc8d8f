import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors';
import { spacing } from '../constants/layout';
import { useTranslation } from '../hooks/useTranslation';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerContent {
  icon: IconName;
  message: string;
  /** Names what a press does, in place of the chevron. */
  actionLabel?: string;
  onPress(): void;
}

/** A candidate for Home's one Banner. `useHomeBanner` lists them by priority. */
export interface HomeNotice extends BannerContent {
  /** Adds a close button. A dismissed `topic` stays hidden on this phone until its `version` changes. */
  dismissal?: { topic: string; version: string };
}

interface Props extends BannerContent {
  onDismiss?: () => void;
}

/** A full-width yellow row that leads to something waiting for the owner. */
export function Banner({
  icon,
  message,
  actionLabel,
  onPress,
  onDismiss,
}: Props): ReactNode {
  const { t } = useTranslation();
  const content = (
    <>
      <Icon name={icon} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
    </>
  );
  return (
    <View style={[styles.banner, !onDismiss && styles.withoutClose]}>
      {actionLabel ? (
        <View style={[styles.content, styles.wrapping]}>
          {content}
          <Touchable
            aria-label={actionLabel}
            onPress={() => onPress()}
            style={styles.action}
          >
            <Text variant="row" tone="primary">
              {actionLabel}
            </Text>
          </Touchable>
        </View>
      ) : (
        <Touchable
          aria-label={message}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
          <Icon name="chevron-right" />
        </Touchable>
      )}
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
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    backgroundColor: colors.warningFill,
  },
  withoutClose: { paddingRight: spacing.gutter },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.small,
  },
  wrapping: { flexWrap: 'wrap' },
  message: { flexGrow: 1, flexBasis: '55%', paddingVertical: 6 },
  action: { marginLeft: 'auto', justifyContent: 'center' },
});
