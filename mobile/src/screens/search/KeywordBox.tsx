import { check } from '@hitohi/core/contract/check';
import { filterFields } from '@hitohi/core/contract/search';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../../components/FieldError';
import { Row, Stack } from '../../components/Layout';
import { SearchBox } from '../../components/SearchBox';
import { useChoice, useChoose } from '../../hooks/search/useSearchChoices';
import { useLanguage } from '../../i18n/language';

const TYPING_PAUSE_MS = 300;

/** The only part that follows each keystroke. The search hears of the keyword when typing pauses. */
export function KeywordBox({ beside }: { beside: ReactNode }): ReactElement {
  const { t } = useTranslation('search');
  const choose = useChoose();
  const typed = useChoice('typed');
  const checked = check(filterFields.q, typed, useLanguage());
  const q = checked.ok ? checked.value : null;

  useEffect(() => {
    if (q === null) return undefined;
    const timer = setTimeout(() => choose({ q }), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [q, choose]);

  return (
    <Stack gap="xs">
      <Row align="stretch">
        <Stack grow>
          <SearchBox
            label={t('keyword')}
            value={typed}
            invalid={!checked.ok}
            onChangeText={(text) => choose({ typed: text })}
          />
        </Stack>
        {beside}
      </Row>
      {!checked.ok && <FieldError message={Object.values(checked.fields)[0]} />}
    </Stack>
  );
}
