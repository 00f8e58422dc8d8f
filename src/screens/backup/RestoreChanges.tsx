import type { ReactNode } from 'react';
import { Band } from '../../components/Band';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import {
  type Moves,
  type RestoreMode,
  type RestorePreview,
  SUMMARY_TOTALS,
} from '../../domain/backup/protocol';
import { useTranslation } from '../../hooks/useTranslation';
import { formatMoney } from '../../i18n/money';
import { balanceWords, standingOf } from '../../i18n/bookWords';

interface Props {
  mode: RestoreMode;
  preview: Omit<RestorePreview, 'restoreId'>;
  /** Tells the owner how the restore can be undone. */
  undoHelp: string;
}

const MOVES = [
  { move: 'back', icon: 'restore' },
  { move: 'changed', icon: 'pencil-outline' },
  { move: 'archived', icon: 'archive-outline' },
  { move: 'removed', icon: 'delete-outline' },
  { move: 'erased', icon: 'close' },
] as const;

export function RestoreChanges({ mode, preview, undoHelp }: Props): ReactNode {
  const { t } = useTranslation();
  const { before, after, moves, balances, balancesChanged } = preview;
  if (preview.edits === 0)
    return (
      <EmptyState
        icon="check"
        title={t(`backup.restore.nothing.${mode}`)}
        help={t(`backup.restore.nothingHelp.${mode}`)}
      />
    );

  const thingsThat = (move: keyof Moves): string[] => [
    ...(Object.keys(moves) as (keyof typeof moves)[])
      .filter(list => moves[list][move] > 0)
      .map(list => t(`backup.counts.${list}`, { count: moves[list][move] })),
    ...(move === 'changed' && preview.profileChanges
      ? [t('backup.restore.profile')]
      : []),
  ];

  return (
    <>
      <Band title={t('backup.restore.changes')} />
      {MOVES.filter(({ move }) => thingsThat(move).length > 0).map(
        ({ move, icon }) => (
          <ListRow
            key={move}
            icon={icon}
            title={t(`backup.restore.moves.${move}`)}
            details={thingsThat(move)}
          />
        ),
      )}
      <Notice inset message={undoHelp} />

      <Band title={t('backup.restore.totals')} />
      {SUMMARY_TOTALS.map(total => {
        const figure = formatMoney(before[total], before.currency);
        const restored = formatMoney(after[total], after.currency);
        return (
          <ListRow
            key={total}
            title={t(`backup.totals.${total}`)}
            details={[
              figure === restored
                ? t('backup.restore.same')
                : t('backup.restore.now', { figure }),
            ]}
            figure={restored}
          />
        );
      })}

      {balances.length > 0 && (
        <Band
          title={t('backup.restore.balances')}
          aside={
            balancesChanged > balances.length
              ? t('backup.restore.largest', {
                  shown: balances.length,
                  all: balancesChanged,
                })
              : undefined
          }
        />
      )}
      {balances.map(({ id, name, before: was, after: will }) => (
        <ListRow
          key={id}
          title={name}
          details={[
            t('backup.restore.now', {
              figure: balanceWords(
                t,
                was.type,
                was.balanceMinor,
                before.currency,
              ),
            }),
          ]}
          figure={formatMoney(Math.abs(will.balanceMinor), after.currency)}
          caption={t(
            `common.standing.${standingOf(will.type, will.balanceMinor)}`,
          )}
        />
      ))}
    </>
  );
}
