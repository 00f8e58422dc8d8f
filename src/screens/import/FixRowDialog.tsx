import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Dialog } from '../../components/Dialog';
import { Field } from '../../components/Field';
import { Text } from '../../components/Text';
import { useTranslation } from '../../hooks/useTranslation';
import { cleanCell } from '../../import/files/source';
import type { LayoutPreview } from '../../import/planImport';
import type { RowProblem } from '../../import/reading';
import {
  describeLocation,
  describeOption,
  describeProblem,
} from '../../import/texts';

interface Props {
  problem: RowProblem;
  columns: LayoutPreview['columns'];
  /** No cells leave the row out. */
  onFix(cells: string[]): void;
  onClose(): void;
}

export function FixRowDialog({
  problem,
  columns,
  onFix,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [cells, setCells] = useState(
    columns.map((_, index) => problem.cells[index] ?? ''),
  );
  const finish = (fixedCells: string[]): void => {
    onClose();
    onFix(fixedCells.map(cleanCell));
  };
  return (
    <Dialog
      title={describeLocation(t, problem)}
      message={describeProblem(t, problem)}
      onClose={onClose}
    >
      {problem.cause === 'extraCells' && (
        <Text tone="secondary">{problem.cells.join(', ')}</Text>
      )}
      {columns.map(
        ({ heading, example, setting }, index) =>
          setting.answer !== 'unused' &&
          Boolean(heading || example || index < 2) && (
            <Field
              key={index}
              label={heading || describeOption(t, setting, setting.answer)}
              value={cells[index]}
              onChangeText={text =>
                setCells(
                  cells.map((cell, position) =>
                    position === index ? text : cell,
                  ),
                )
              }
            />
          ),
      )}
      <ButtonRow>
        <Button
          look="outline"
          label={t('importBook.leaveOut')}
          onPress={() => finish([])}
        />
        <Button label={t('common.save')} onPress={() => finish(cells)} />
      </ButtonRow>
    </Dialog>
  );
}
