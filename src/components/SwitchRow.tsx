import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';
import { colors } from '../constants/colors';
import { spacing } from '../constants/layout';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
}

/** A row that turns a setting on or off. */
export function SwitchRow({
  title,
  detail,
  icon,
  value,
  onChange,
}: Props): ReactNode {
  return (
    <ListRow
      icon={icon}
      title={title}
      details={[detail]}
      trailing={
        <Switch
          accessibilityLabel={title}
          color={colors.primary}
          hitSlop={spacing.medium}
          value={value}
          onValueChange={onChange}
        />
      }
    />
  );
}
