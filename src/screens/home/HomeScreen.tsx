import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useBusiness } from '../../hooks/useBook';
import { CloudNotice } from '../cloud/CloudNotice';
import { SyncButton } from '../sync/SyncButton';

export function HomeScreen(): ReactNode {
  return (
    <Screen title={useBusiness().name} actions={<SyncButton />}>
      <CloudNotice />
    </Screen>
  );
}
