import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';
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
          hitSlop={spacing.medium}
          value={value}
          onValueChange={onChange}
        />
      }
    />
  );
}
