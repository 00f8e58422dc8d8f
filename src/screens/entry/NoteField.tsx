import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Chips } from '../../components/Chip';
import { Field } from '../../components/Field';
import { sizes } from '../../constants/layout';
import type { EntryDraft } from '../../domain/ledger/entryDraft';
import { suggestNotes } from '../../domain/ledger/entrySuggestions';
import type { Entry } from '../../domain/records';
import { useTranslation } from '../../hooks/useTranslation';
import { PhotoField } from '../attachments/PhotoField';
import { Thumbnails } from '../attachments/Thumbnails';
import type { UpdateDraft } from './useEntryForm';

interface Props extends Pick<
  EntryDraft,
  'note' | 'photos' | 'kind' | 'reason' | 'categoryId'
> {
  error: string | undefined;
  recentEntries: readonly Entry[];
  update: UpdateDraft;
}

/** The note, with its attachments and the recent notes that could fill it. */
export const NoteField = memo(function NoteField({
  note,
  photos,
  error,
  recentEntries,
  update,
  ...entryType
}: Props): ReactNode {
  const { t } = useTranslation();
  const suggestions = suggestNotes(recentEntries, entryType, note);
  return (
    <>
      <View>
        <Field
          compact
          enterKeyHint="done"
          label={t('entry.note')}
          value={note}
          error={error}
          onChangeText={text => update({ note: text })}
          style={styles.input}
        />
        <View style={styles.attach}>
          <PhotoField
            photos={photos}
            onChange={changed => update({ photos: changed })}
          />
        </View>
      </View>
      {photos.length + suggestions.length > 0 && (
        <Chips>
          <Thumbnails
            photos={photos}
            onRemove={id =>
              update({ photos: photos.filter(photo => photo.id !== id) })
            }
          />
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              look="outline"
              name={t('entry.recentNote')}
              label={suggestion}
              onPress={() => update({ note: suggestion })}
            />
          ))}
        </Chips>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  input: { paddingRight: sizes.touch },
  attach: { position: 'absolute', top: 0, right: 0 },
});
