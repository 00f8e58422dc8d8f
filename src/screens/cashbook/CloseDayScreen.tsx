import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { QueryScreen } from '../../components/QueryScreen';
import { type Drawer, getCount, getDrawerDay } from '../../database';
import { defineDeviceSetting } from '../../database/deviceStore';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useDeviceSetting } from '../../hooks/useDeviceSetting';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { useToday } from '../../store/today';
import { COUNT_MODES, CountForm } from './CountForm';
import { DrawerStrip } from './DrawerStrip';

const lastCountMode = defineDeviceSetting('countMode', () =>
  z.enum(COUNT_MODES),
);

/** Counts one cash account at a time. The day stays as chosen, even if midnight passes during the count. */
export function CloseDayScreen({
  route: { params },
  navigation,
}: ScreenProps<'CloseDay'>): ReactNode {
  const { t } = useTranslation();
  const [drawer, setDrawer] = useState<Drawer>({ date: useToday(), ...params });
  const modeSetting = useDeviceSetting(lastCountMode);
  const query = useBookQuery(
    tx => Promise.all([getDrawerDay(tx, drawer), getCount(tx, drawer)]),
    [drawer],
  );
  if (!query.data || !modeSetting.isLoaded)
    return <QueryScreen title={t('cashbook.close.title')} query={query} />;

  const [day, earlierCount] = query.data;
  return (
    <CountForm
      drawer={drawer}
      day={day}
      initialMode={modeSetting.value ?? 'total'}
      onChangeMode={modeSetting.save}
      onClosed={() => navigation.replace('DaySummary', drawer)}
    >
      <DrawerStrip
        drawer={drawer}
        onChange={setDrawer}
        expectedMinor={day.expectedMinor}
        earlierCount={earlierCount}
      />
    </CountForm>
  );
}
