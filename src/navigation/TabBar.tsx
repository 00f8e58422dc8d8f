import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactNode } from 'react';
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

interface TabProps {
  name: keyof TabRoutes;
  isSelected: boolean;
  navigation: BottomTabBarProps['navigation'];
}

const Tab = memo(function Tab({
  name,
  isSelected,
  navigation,
}: TabProps): ReactNode {
  const { t } = useTranslation();
  const tone = isSelected ? 'primary' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-label={t(`common.tabs.${name}`)}
      aria-selected={isSelected}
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
});

/** Unlike the navigator's own, it grows with the phone's text size. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  if (useKeyboardShown()) return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          name={name as keyof TabRoutes}
          isSelected={index === state.index}
          navigation={navigation}
        />
      ))}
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
