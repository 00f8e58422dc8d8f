import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { colors } from '../constants/colors';
import { sizes, spacing } from '../constants/layout';
import { fontScales } from '../constants/typography';
import { useKeyboardShown } from '../hooks/useKeyboardShown';
import { useTranslation } from '../hooks/useTranslation';
import type { TabRoutes } from './types';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'book-open-outline',
  Cashbook: 'cash-multiple',
  Expenses: 'chart-donut',
  Reports: 'file-document-outline',
  Settings: 'cog-outline',
};

/** Unlike the navigator's own, it grows with the phone's text size. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  if (useKeyboardShown()) return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const selected = index === state.index;
        const tone = selected ? 'primary' : 'secondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(`common.tabs.${name}`)}
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={ICONS[name]} size={sizes.headerIcon} tone={tone} />
            <Text
              variant="tab"
              tone={tone}
              centered
              maxFontSizeMultiplier={fontScales.maxTab}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    minWidth: '19%',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.tiny,
    paddingVertical: 7,
  },
});
