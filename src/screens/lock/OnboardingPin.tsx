import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { PinSwitch } from './PinSwitch';

export function OnboardingPin(): ReactNode {
  return (
    <View style={styles.edgeToEdge}>
      <PinSwitch />
    </View>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -spacing.gutter },
});
