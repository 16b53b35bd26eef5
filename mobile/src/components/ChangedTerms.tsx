import type { Terms } from '@hitohi/core/entities/job';
import { SPACE } from '@hitohi/core/theme';
import { wordChanges } from '@hitohi/core/wording/terms';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../i18n/language';
import { Card } from './Card';
import { useCramped } from './growth';
import { Row } from './Layout';
import { Text } from './Text';

function Version({
  label,
  value,
  current,
}: {
  label: string;
  value: string;
  current?: boolean;
}): ReactElement {
  return (
    <Row accessible wrap align="baseline" style={styles.version}>
      <Text size="caption" ink="muted" style={useCramped() ? styles.above : styles.beside}>
        {label}
      </Text>
      <Text grow bold={current} ink={current ? 'text' : 'muted'}>
        {value}
      </Text>
    </Row>
  );
}

/** A card for each term that differs, old beside new. */
export function ChangedTerms({ before, after }: { before: Terms; after: Terms }): ReactNode {
  const { t } = useTranslation('myJob');
  const language = useLanguage();
  return wordChanges(before, after, language).map((change) => (
    <Card key={change.topic} plain padding="row" gap="xs" title={change.label}>
      <Version label={t('was')} value={change.before} />
      <Version current label={t('now')} value={change.after} />
    </Card>
  ));
}

const styles = StyleSheet.create({
  version: { rowGap: 0 },
  beside: { minWidth: SPACE.xxl },
  above: { width: '100%' },
});
