import { SPACE } from '@hitohi/core/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { themed } from '../theme';
import { GROWTH_IN, GrowthLimit } from './growth';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function OfflineBanner(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <GrowthLimit value={GROWTH_IN.tools}>
      <Row role="alert" style={styles.strip}>
        <Icon name="cloud-offline-outline" ink="onInverse" />
        <Text size="caption" ink="onInverse">
          {t('offline')}
        </Text>
      </Row>
    </GrowthLimit>
  );
}

const useStyles = themed((colours) => ({
  strip: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    backgroundColor: colours.inverse,
  },
}));
