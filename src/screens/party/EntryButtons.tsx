import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import type { Party } from '../../domain/records';
import { useTranslation } from '../../hooks/useTranslation';
import { getColumnTitles } from './ledgerRowWords';

/** Gave and Got, or Purchase and Paid. */
export function EntryButtons({
  party: { id: partyId, type },
}: {
  party: Pick<Party, 'id' | 'type'>;
}): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const titles = getColumnTitles(t, type);
  return (
    <ButtonRow>
      <Button
        look="out"
        label={titles.out}
        onPress={() => navigate('EntryForm', { kind: 'credit', partyId })}
      />
      <Button
        look="in"
        label={titles.in}
        onPress={() => navigate('EntryForm', { kind: 'payment', partyId })}
      />
    </ButtonRow>
  );
}
