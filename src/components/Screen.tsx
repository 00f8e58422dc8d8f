import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors';
import { spacing } from '../constants/layout';
import { useBottomInset } from '../hooks/useBottomInset';
import { Header } from './Header';
import { ToastBar } from './ToastBar';

interface Props {
  title: string;
  actions?: ReactNode;
  /** `list` fills the screen and scrolls by itself. `rows` and `form` are put in a scroll view, `form` with gutters and gaps. */
  body?: 'list' | 'rows' | 'form';
  /** Pinned under the body, edge to edge: a total bar or the keypad. */
  bar?: ReactNode;
  /** Pinned buttons, which stay above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  actions,
  body = 'list',
  bar,
  footer,
  children,
}: Props): ReactNode {
  const navigation = useNavigation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isFirst = ['Tabs', 'HelperHome'].includes(useRoute().name) || isTab;
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.screen, !isTab && { paddingBottom: bottomInset }]}>
      <Header
        title={title}
        actions={actions}
        onBack={isFirst ? undefined : navigation.goBack}
      />
      {body === 'list' ? (
        <View style={styles.screen}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={body === 'form' && styles.form}
        >
          {children}
        </ScrollView>
      )}
      <ToastBar />
      {bar}
      {footer ? (
        <View style={[styles.footer, !bar && styles.topRule]}>{footer}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  form: { padding: spacing.gutter, gap: spacing.medium },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
    gap: spacing.small,
  },
  topRule: { borderTopWidth: 1, borderColor: colors.rule },
});
