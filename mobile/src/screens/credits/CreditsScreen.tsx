import { ATLAS_CREDITS } from '@hitohi/atlas/credits';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Menu, MenuRow } from '../../components/Menu';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useLinks } from '../../hooks/useLinks';
import { useLanguage } from '../../i18n/language';
import licences from './licences.json';

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation('myPage');
  const language = useLanguage();
  const libraries = licences
    .flatMap(({ works, terms, text }) => works.map((name) => ({ name, terms, text })))
    .sort((a, b) => (a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1));
  return (
    <Screen>
      <Text ink="muted">{t('aboutCredits')}</Text>
      <Menu>
        {ATLAS_CREDITS.map(({ name, gives, terms, notice, url }) => (
          <CreditRow
            key={name}
            name={name}
            terms={`${gives[language]} · ${terms}`}
            text={notice}
            url={url}
          />
        ))}
      </Menu>
      <Menu title={t('openSourceLicences')}>
        {libraries.map((library) => (
          <CreditRow key={library.name} {...library} />
        ))}
      </Menu>
    </Screen>
  );
}

/** Licences come wrapped for a terminal, which a phone's width would make ragged. */
function paragraphsOf(text: string): string[] {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
}

interface RowProps {
  name: string;
  terms: string;
  text: string;
  url?: string;
}

function CreditRow({ name, terms, text, url }: RowProps): ReactElement {
  const { t } = useTranslation('myPage');
  const links = useLinks();
  // There are over a hundred rows, so each makes its sheet only when it is first pressed.
  const [sheet, setSheet] = useState<'unmade' | 'open' | 'closed'>('unmade');
  return (
    <>
      <MenuRow icon="document-text" label={name} detail={terms} onPress={() => setSheet('open')} />
      {sheet !== 'unmade' && (
        <Sheet
          visible={sheet === 'open'}
          title={name}
          onClose={() => setSheet('closed')}
          footer={
            url !== undefined && (
              <Button
                kind="secondary"
                icon="open-outline"
                label={t('openSource')}
                onPress={() => links.openPage(url)}
              />
            )
          }
        >
          {paragraphsOf(text).map((paragraph, index) => (
            <Text key={index} size="caption" ink="muted">
              {paragraph}
            </Text>
          ))}
        </Sheet>
      )}
    </>
  );
}
