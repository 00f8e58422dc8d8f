import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Labelled } from '../../components/Field';
import { FormFooter } from '../../components/FormFooter';
import { LanguagePicker } from '../../components/papers/LanguagePicker';
import { MessagePreview } from '../../components/papers/Message';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { spacing } from '../../constants/layout';
import { getOwnTemplates, getSettings, saveTemplate } from '../../database';
import {
  fillTemplate,
  findTemplateProblem,
} from '../../domain/messages/templates';
import {
  getTemplateId,
  TEMPLATE_KEYS,
  TEMPLATE_KINDS,
  type TemplateKey,
} from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useBook, useBusiness } from '../../hooks/useBook';
import { useBookSnapshot } from '../../hooks/useBookQuery';
import { useFields } from '../../hooks/useFields';
import { useTranslation } from '../../hooks/useTranslation';
import {
  getMessageLanguage,
  getStandardTemplate,
} from '../../i18n/messageLanguages';
import type { ScreenProps } from '../../navigation/types';
import { useToday } from '../../store/today';
import { getExampleValues } from './exampleValues';
import { TemplateField } from './TemplateField';

interface FormProps {
  initialKey: TemplateKey;
  /** By template id. */
  ownTemplates: Partial<Record<string, string>>;
}

function WordingForm({ initialKey, ownTemplates }: FormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const book = useBook();
  const business = useBusiness();
  const today = useToday();
  const action = useAction();
  const { values, initialValues, changed, set } = useFields(
    ownTemplates,
    action,
  );
  const [shownKey, setShownKey] = useState(initialKey);

  const getOwnText = (key: TemplateKey): string | undefined =>
    values[getTemplateId(key)];
  const standardText = getStandardTemplate(shownKey);
  const text = getOwnText(shownKey) ?? standardText;
  const example = getExampleValues(
    shownKey,
    t('wording.exampleName'),
    business,
    today,
  );

  const showTemplate = (changes: Partial<TemplateKey>): void => {
    action.clear();
    setShownKey({ ...shownKey, ...changes });
  };
  const setText = (newText: string): void => {
    const ownText = newText === standardText ? undefined : newText;
    set({ [getTemplateId(shownKey)]: ownText });
    action.clear();
  };
  const saveTemplates = async (): Promise<void> => {
    const editedKeys = TEMPLATE_KEYS.filter(
      key => getOwnText(key) !== initialValues[getTemplateId(key)],
    );
    // The refusal appears under the field, so the field must show the template that is refused.
    const invalidKey = editedKeys.find(key =>
      findTemplateProblem(getOwnText(key) ?? getStandardTemplate(key)),
    );
    if (invalidKey) setShownKey(invalidKey);
    await book.write(async tx => {
      for (const key of editedKeys)
        await saveTemplate(tx, key, getOwnText(key));
    });
    navigation.goBack();
  };

  return (
    <Screen
      title={t('wording.title')}
      body="form"
      footer={<FormFooter action={action} onSubmit={saveTemplates} />}
    >
      <View style={styles.choices}>
        <Segments
          name={t('wording.kind')}
          values={TEMPLATE_KINDS}
          labelOf={kind => t(`wording.kinds.${kind}`)}
          value={shownKey.kind}
          onChange={kind => showTemplate({ kind })}
          style={styles.kinds}
        />
        <LanguagePicker
          title={t('wording.language')}
          language={shownKey.language}
          onChoose={language => showTemplate({ language })}
        />
      </View>
      <TemplateField
        key={getTemplateId(shownKey)}
        label={t(`wording.fields.${shownKey.kind}`)}
        value={text}
        error={action.errorAt('text')}
        onChangeText={setText}
      />
      <Labelled label={t('wording.preview')}>
        <MessagePreview
          message={fillTemplate(text, example)}
          language={shownKey.language}
        />
      </Labelled>
      {text !== standardText && (
        <Button
          look="link"
          icon="restore"
          label={t('wording.useStandard')}
          onPress={() => setText(standardText)}
        />
      )}
      <DiscardGuard unsaved={changed} action={action} />
    </Screen>
  );
}

export function WordingScreen({ route }: ScreenProps<'Wording'>): ReactNode {
  const { t } = useTranslation();
  const query = useBookSnapshot(tx =>
    Promise.all([getOwnTemplates(tx), getSettings(tx)]),
  );
  if (!query.data)
    return <QueryScreen title={t('wording.title')} query={query} />;
  const [ownTemplates, settings] = query.data;
  const language = getMessageLanguage(route.params, settings?.reminderLanguage);
  return (
    <WordingForm
      initialKey={{ kind: 'bill', language }}
      ownTemplates={ownTemplates}
    />
  );
}

const styles = StyleSheet.create({
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.medium,
  },
  kinds: { flexGrow: 1, flexShrink: 1 },
});
