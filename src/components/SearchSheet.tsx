import { type ReactNode, useState } from 'react';
import { useTranslation } from '../hooks/useTranslation';
import { EmptyState } from './EmptyState';
import { List } from './List';
import { ListRow, type ListRowProps } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Strip } from './Strip';

interface Props<Item> {
  title: string;
  searchLabel: string;
  search(text: string): readonly Item[];
  rowOf(item: Item): ListRowProps;
  onChoose(item: Item): void;
  onClose(): void;
  /** Shown in place of "nothing matches". */
  empty?: ReactNode;
}

function Results<Item>({
  searchLabel,
  search,
  rowOf,
  onChoose,
  onClose,
  empty,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const choose = (item: Item): void => {
    onClose();
    onChoose(item);
  };
  return (
    <>
      <Strip padTop>
        <SearchField label={searchLabel} value={text} onChange={setText} />
      </Strip>
      <List
        data={search(text)}
        renderItem={({ item }) => (
          <ListRow {...rowOf(item)} onPress={() => choose(item)} />
        )}
        ListEmptyComponent={
          <>
            {empty || <EmptyState icon="magnify" title={t('common.noMatch')} />}
          </>
        }
      />
    </>
  );
}

/** Picks one of many, and closes. */
export function SearchSheet<Item>(props: Props<Item>): ReactNode {
  return (
    <Sheet tall title={props.title} onClose={props.onClose}>
      <Results {...props} />
    </Sheet>
  );
}
