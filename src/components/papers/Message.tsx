import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import type { MessageLanguage } from '../../domain/records';
import { isRightToLeft } from '../../i18n/messageLanguages';
import { Text } from '../Text';

interface HeadingProps {
  title: string;
  /** The language picker. */
  children: ReactNode;
}

interface PreviewProps {
  message: string;
  language: MessageLanguage;
}

export function MessageHeading({ title, children }: HeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="row" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function MessagePreview({ message, language }: PreviewProps): ReactNode {
  return (
    <Text
      variant="detail"
      selectable
      style={[styles.preview, isRightToLeft(language) && styles.rightToLeft]}
    >
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
  title: { paddingVertical: spacing.small },
  preview: {
    padding: 10,
    borderRadius: radii.control,
    backgroundColor: colors.band,
  },
  rightToLeft: { textAlign: 'right' },
});
