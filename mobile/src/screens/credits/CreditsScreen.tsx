import { ATLAS_CREDITS, type Credit } from '@hitohi/atlas/credits';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Menu, MenuRow } from '../../components/Menu';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useLinks } from '../../hooks/useLinks';
import { useLanguage } from '../../i18n/language';

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation('myPage');
  return (
    <Screen>
      <Text ink="muted">{t('aboutCredits')}</Text>
      <Menu>
        {ATLAS_CREDITS.map((credit) => (
          <CreditRow key={credit.name} {...credit} />
        ))}
      </Menu>
    </Screen>
  );
}

/** Licences come wrapped for a terminal, which a phone's width would make ragged. */
function paragraphsOf(notice: string): string[] {
  return notice.split(/\n\s*\n/).map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
}

function CreditRow({ name, gives, terms, notice, url }: Credit): ReactElement {
  const { t } = useTranslation('myPage');
  const language = useLanguage();
  const links = useLinks();
  const [open, setOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon="document-text"
        label={name}
        detail={`${gives[language]} · ${terms}`}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={name}
        onClose={() => setOpen(false)}
        footer={
          <Button
            kind="secondary"
            icon="open-outline"
            label={t('openSource')}
            onPress={() => links.openPage(url)}
          />
        }
      >
        {paragraphsOf(notice).map((paragraph, index) => (
          <Text key={index} size="caption" ink="muted">
            {paragraph}
          </Text>
        ))}
      </Sheet>
    </>
  );
}
