import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ProviderProps } from 'react-native-paper';
import type { IconName } from './Icon';

/** Makes Paper's own icons decorative, like `Icon`: the enclosing button has the label. */
export const paperSettings: ProviderProps['settings'] = {
  icon: ({ name, size, color }) => (
    <MaterialDesignIcons
      aria-hidden
      name={name as IconName}
      size={size}
      color={color}
    />
  ),
};
