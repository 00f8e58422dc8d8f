import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header } from '../../components/Header';
import { colors } from '../../constants/colors';
import { useBackButton } from '../../hooks/useBackButton';
import { useBottomInset } from '../../hooks/useBottomInset';

interface Props {
  title: string;
  onBack?: () => void;
  children?: ReactNode;
}

/** A screen over the whole app. Android's Back never gets past it to the screens behind. */
export function Cover({ title, onBack, children }: Props): ReactNode {
  const bottomInset = useBottomInset();
  useBackButton(() => onBack?.());
  return (
    <View
      accessibilityViewIsModal
      style={[
        StyleSheet.absoluteFill,
        styles.cover,
        { paddingBottom: bottomInset },
      ]}
    >
      <Header title={title} onBack={onBack} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: colors.surface },
});
