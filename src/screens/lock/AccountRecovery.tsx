import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import { bookLink } from '../../database/syncValues';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useLock } from '../../hooks/useLock';
import { useTranslation } from '../../hooks/useTranslation';
import { useBookStore } from '../../store/book';
import { FreshSignIn } from '../cloud/FreshSignIn';

interface Props {
  onProved(): void;
}

function LinkedAccountSignIn({ onProved }: Props): ReactNode {
  const { t } = useTranslation();
  const { isDamaged } = useLock();
  const link = useBookQuery(tx => bookLink.get(tx), []);
  if (link.status === 'loading') return null;
  if (link.status === 'failed')
    return <Notice message={t('lock.bookNotOpen')} />;
  if (!link.data)
    return (
      <Notice
        message={t(isDamaged ? 'lock.damagedNoAccount' : 'lock.noAccount')}
      />
    );
  return (
    <>
      <Text role="heading" variant="row" style={styles.heading}>
        {t(isDamaged ? 'lock.signInToReset' : 'lock.orSignIn')}
      </Text>
      {/* Without its e-mail, which a stranger at the lock screen has no need to see. */}
      <FreshSignIn
        isLocked
        account={{ uid: link.data.uid }}
        onSignedIn={onProved}
      />
      <Notice message={t('lock.passwordForgotten')} />
    </>
  );
}

/** Proves ownership with the book's cloud account. Only an open book can name that account. */
export function AccountRecovery({ onProved }: Props): ReactNode {
  const { t } = useTranslation();
  const isBookOpen = useBookStore(state => Boolean(state.book));
  return isBookOpen ? (
    <LinkedAccountSignIn onProved={onProved} />
  ) : (
    <Notice message={t('lock.bookNotOpen')} />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.gutter },
});
