import { LANGUAGES } from '@hitohi/core/enums';
import { LANGUAGE_LABELS } from '@hitohi/core/wording/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { usePreference } from '../../hooks/usePreference';
import { useLanguage } from '../../i18n/language';

export function LanguageChips(): ReactElement {
  const { t } = useTranslation('myPage');
  const current = useLanguage();
  const [, choose] = usePreference('language');
  return (
    <Row role="radiogroup" aria-label={t('language')} justify="center">
      {LANGUAGES.map((language) => (
        <Chip
          key={language}
          role="radio"
          label={LANGUAGE_LABELS[language][language]}
          selected={language === current}
          onPress={() => choose(language)}
        />
      ))}
    </Row>
  );
}
