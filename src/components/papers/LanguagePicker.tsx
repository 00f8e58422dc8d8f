import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { NATIVE_LANGUAGE_NAMES } from '../../constants/strings/messages/nativeNames';
import { saveParty, saveSettings } from '../../database';
import {
  MESSAGE_LANGUAGES,
  type MessageLanguage,
  type Party,
} from '../../domain/records';
import { useQuickWrite } from '../../hooks/useQuickWrite';
import { useTranslation } from '../../hooks/useTranslation';
import { Chip } from '../Chip';
import { Choices } from '../ChoiceSheet';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  title: string;
  language: MessageLanguage;
  onChoose(language: MessageLanguage): void;
  /** Shown above the choices. */
  children?: ReactNode;
}

interface CustomerProps {
  party: Pick<Party, 'id' | 'name'>;
  language: MessageLanguage;
}

/** Names the language of a message, and opens a sheet to change it. */
export function LanguagePicker({
  title,
  language,
  onChoose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const toChoice = (value: MessageLanguage) => {
    const label = NATIVE_LANGUAGE_NAMES[value];
    const localName = t(`wording.languages.${value}`);
    return {
      value,
      label,
      detail: localName === label ? undefined : localName,
    };
  };
  const chooseLanguage = (value: MessageLanguage): void => {
    setIsOpen(false);
    onChoose(value);
  };
  return (
    <>
      <Touchable
        aria-label={`${t('wording.language')}: ${NATIVE_LANGUAGE_NAMES[language]}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="label" tone="primary">
          {NATIVE_LANGUAGE_NAMES[language]}
        </Text>
        <Icon name="chevron-down" size={18} tone="primary" />
      </Touchable>
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {children}
          <Choices
            title={title}
            choices={MESSAGE_LANGUAGES.map(toChoice)}
            value={language}
            onChoose={chooseLanguage}
          />
        </Sheet>
      )}
    </>
  );
}

/** Saves the choice as the language of `party`, or as the shop's usual one. */
export function CustomerLanguagePicker({
  party,
  language,
}: CustomerProps): ReactNode {
  const { t } = useTranslation();
  const write = useQuickWrite();
  const [isUsual, setIsUsual] = useState(false);
  const saveLanguage = (value: MessageLanguage): void => {
    setIsUsual(false);
    void write(async tx => {
      if (isUsual) await saveSettings(tx, { reminderLanguage: value });
      await saveParty(tx, {
        id: party.id,
        language: isUsual ? undefined : value,
      });
    });
  };
  return (
    <LanguagePicker
      title={t('wording.languageOf', { name: party.name })}
      language={language}
      onChoose={saveLanguage}
    >
      <View style={styles.option}>
        <Chip
          label={t('wording.makeUsual')}
          checked={isUsual}
          onPress={() => setIsUsual(!isUsual)}
        />
      </View>
    </LanguagePicker>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  option: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.small },
});
