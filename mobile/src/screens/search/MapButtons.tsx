import type { Point } from '@hitohi/core/rules/geo';
import { SPACE } from '@hitohi/core/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { GROWTH_IN, GrowthLimit, useNarrow } from '../../components/growth';
import { Row } from '../../components/Layout';
import { useChoose } from '../../hooks/search/useSearchChoices';
import { nameSpot } from '../places/nameSpot';

interface Props {
  pannedTo: Point | null;
  onFindPlace: () => void;
}

export function MapButtons({ pannedTo, onFindPlace }: Props): ReactElement {
  const { t } = useTranslation('places');
  const choose = useChoose();
  return (
    <GrowthLimit value={GROWTH_IN.tools}>
      <Row wrap justify="between" style={styles.buttons}>
        <Chip
          folded={useNarrow()}
          icon="search"
          label={t('place')}
          spoken={t('findPlace')}
          onPress={onFindPlace}
        />
        {pannedTo && (
          <Chip
            selected
            icon="refresh"
            label={t('searchHere')}
            onPress={() => choose({ around: { kind: 'map', ...nameSpot(pannedTo) } })}
          />
        )}
      </Row>
    </GrowthLimit>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    top: SPACE.xs,
    left: SPACE.sm,
    right: SPACE.sm,
    pointerEvents: 'box-none',
  },
});
