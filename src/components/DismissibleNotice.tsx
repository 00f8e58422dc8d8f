import type { ComponentProps, ReactNode } from 'react';
import { Notice } from './Notice';
import { deviceValue } from '../database';
import { useBookQuery } from '../hooks/useBookQuery';
import { useQuickWrite } from '../hooks/useQuickWrite';

interface Props extends ComponentProps<typeof Notice> {
  topic: 'signIn' | 'plan';
  /** Once dismissed, the topic stays away until it has other news. */
  news: string;
}

const dismissedNews = deviceValue<Record<string, string>>('dismissedCloudNews');

export function DismissibleNotice({
  topic,
  news,
  ...notice
}: Props): ReactNode {
  const write = useQuickWrite();
  const { data: dismissed, status } = useBookQuery(
    tx => dismissedNews.get(tx),
    [],
  );
  if (status !== 'ready' || dismissed?.[topic] === news) return null;
  return (
    <Notice
      inset
      {...notice}
      onDismiss={() =>
        write(tx => dismissedNews.set(tx, { ...dismissed, [topic]: news }))
      }
    />
  );
}
