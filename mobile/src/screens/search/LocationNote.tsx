import { SPACE } from '@hitohi/core/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useCentre, useChoice } from '../../hooks/search/useSearchChoices';

/** Says why a search around the position is rough, or is around the home area instead. */
export function LocationNote(): ReactElement | null {
  const { t } = useTranslation('location');
  const wanted = useChoice('around').kind;
  const fix = useChoice('fix');
  const centre = useCentre();
  if (wanted !== 'current' || !centre || !fix || fix.status === 'granted') return null;
  return (
    <Row align="start" style={styles.note}>
      <Icon name="information-circle-outline" size="sm" />
      <Text grow size="caption" ink="muted">
        {centre.kind === 'home' ? t('homeInstead', { reason: t(fix.status) }) : t(fix.status)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ note: { paddingBottom: SPACE.sm } });
