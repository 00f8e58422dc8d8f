import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { ServicesContext } from './src/hooks/useServices';
import type { Services } from './src/services';

export default function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <Text>Gallabahi</Text>
    </ServicesContext>
  );
}
