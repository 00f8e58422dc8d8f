import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Strip } from './Strip';
import { Text } from './Text';
import { spacing } from '../constants/layout';

interface Props {
  headline: string;
  detail: string;
}

export function Intro({ headline, detail }: Props): ReactNode {
  return (
    <Strip>
      <View style={styles.words}>
        <Text variant="row">{headline}</Text>
        <Text tone="secondary">{detail}</Text>
      </View>
    </Strip>
  );
}

const styles = StyleSheet.create({
  words: { gap: spacing.tiny, paddingVertical: spacing.medium },
});
