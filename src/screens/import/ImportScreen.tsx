import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Field } from '../../components/Field';
import { Intro } from '../../components/Intro';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { spacing } from '../../constants/layout';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import type { ImportSource } from '../../import/files/source';
import { ImportFileError } from '../../import/limits';
import { createPause } from '../../import/steps';
import { describeRefusal } from '../../import/texts';
import { ImportHistory } from './ImportHistory';
import { ImportPreview } from './ImportPreview';
import { JobStatus } from './JobStatus';
import { useCancellableJob } from './useCancellableJob';

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { documents } = useServices();
  const job = useCancellableJob(t('importBook.readFailed'));
  const [text, setText] = useState('');
  const [source, setSource] = useState<ImportSource>();
  const [refusal, setRefusal] = useState<ImportFileError>();
  if (source)
    return (
      <ImportPreview source={source} onClose={() => setSource(undefined)} />
    );

  const readSource = (origin: 'file' | 'text'): unknown =>
    job.start(async ({ signal }) => {
      Keyboard.dismiss();
      setRefusal(undefined);
      const { pickSource, readText } = await import('../../import');
      const pause = createPause(signal);
      try {
        setSource(
          await (origin === 'file'
            ? pickSource(documents, pause)
            : readText(text, '', pause)),
        );
      } catch (error) {
        if (!(error instanceof ImportFileError)) throw error;
        setRefusal(error);
      }
    });

  const hasText = text.trim() !== '';
  return (
    <Screen
      title={t('importBook.title')}
      body="rows"
      footer={
        <JobStatus job={job} label={t('importBook.reading')}>
          <Notice
            kind="error"
            message={refusal && describeRefusal(t, refusal)}
          />
          {hasText ? (
            <Button
              label={t('importBook.readPasted')}
              onPress={() => readSource('text')}
            />
          ) : (
            <Button
              icon="file-table-outline"
              label={t('importBook.openFile')}
              onPress={() => readSource('file')}
            />
          )}
        </JobStatus>
      }
    >
      <Intro
        headline={t('importBook.headline')}
        detail={t('importBook.fileHelp')}
      />
      <View style={styles.form}>
        <Field
          multiline
          autoCorrect={false}
          label={t('importBook.pasteLabel')}
          hint={t('importBook.pasteHint')}
          placeholder={t('importBook.pasteExample')}
          value={text}
          onChangeText={setText}
          style={styles.lines}
        />
      </View>
      <ImportHistory />
      <DiscardGuard unsaved={hasText} action={job} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { padding: spacing.gutter },
  lines: {
    height: 140,
    paddingVertical: spacing.small,
    textAlignVertical: 'top',
  },
});
