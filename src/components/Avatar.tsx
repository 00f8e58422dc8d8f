import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { avatarColors, colors } from '../constants/colors';
import { radii, sizes } from '../constants/layout';
import { getInitials } from '../utils/initials';
import { Icon, type IconName } from './Icon';

interface Props {
  name: string;
  /** The diameter. */
  size?: number;
}

const FONT_SIZE_RATIO = 0.39;

function getAvatarColors(name: string): (typeof avatarColors)[number] {
  let sum = 0;
  for (let index = 0; index < name.length; index++)
    sum += name.charCodeAt(index);
  return avatarColors[sum % avatarColors.length] ?? avatarColors[0];
}

/** A name's initials on a disc whose colour is fixed by the name. Decoration only. */
export function Avatar({ name, size = sizes.avatar }: Props): ReactNode {
  const { fill, text } = getAvatarColors(name);
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: fill },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[
          styles.initials,
          { color: text, fontSize: Math.round(size * FONT_SIZE_RATIO) },
        ]}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

/** An icon on a disc of an Avatar's size. */
export function IconDisc({ icon }: { icon: IconName }): ReactNode {
  return (
    <View style={[styles.disc, styles.iconDisc]}>
      <Icon name={icon} tone="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  iconDisc: {
    width: sizes.avatar,
    height: sizes.avatar,
    backgroundColor: colors.strip,
  },
  initials: { fontWeight: '700' },
});
