import type { ReactNode } from 'react';
import { Labelled } from '../../components/Field';
import { Segments } from '../../components/Segments';
import { LANGUAGES } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useDeviceStore } from '../../hooks/useDeviceSetting';
import { useTranslation } from '../../hooks/useTranslation';
import { chooseLanguage, languageFor } from '../../store/language';

export function LanguageSwitch(): ReactNode {
  const { t, i18n } = useTranslation();
  const deviceStore = useDeviceStore();
  const action = useAction();
  return (
    <Labelled error={action.error}>
      <Segments
        name={t('settings.language')}
        values={LANGUAGES}
        labelOf={language => t(`common.languages.${language}`)}
        value={languageFor(i18n.language)}
        onChange={language =>
          action.run(() => chooseLanguage(deviceStore, language))
        }
      />
    </Labelled>
  );
}
