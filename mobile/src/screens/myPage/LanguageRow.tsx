import { LANGUAGES } from '@hitohi/core/enums';
import { LANGUAGE_LABELS } from '@hitohi/core/wording/fields';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { MenuRow } from '../../components/Menu';
import { Sheet } from '../../components/Sheet';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { usePreference } from '../../hooks/usePreference';
import { useLanguage } from '../../i18n/language';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('myPage');
  const current = useLanguage();
  const [chosen, choose] = usePreference('language');
  const [open, setOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon="language"
        label={t('language')}
        detail={LANGUAGE_LABELS[current][current]}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('language')} onClose={() => setOpen(false)}>
        <Stack role="radiogroup" aria-label={t('language')} gap="xs">
          {[null, ...LANGUAGES].map((language) => (
            <Tappable
              key={language}
              role="radio"
              aria-checked={language === chosen}
              onPress={() => {
                choose(language);
                setOpen(false);
              }}
            >
              <Row gap="md">
                <Icon
                  size="lg"
                  name={language === chosen ? 'radio-button-on' : 'radio-button-off'}
                  ink={language === chosen ? 'accent' : 'muted'}
                />
                <Text>{language ? LANGUAGE_LABELS[language][language] : t('followPhone')}</Text>
              </Row>
            </Tappable>
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
