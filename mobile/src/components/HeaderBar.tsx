import { SPACE } from '@hitohi/core/theme';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { themed } from '../theme';
import { GROWTH_IN, GrowthLimit } from './growth';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

export interface HeaderBarProps {
  title: string;
  icon?: IconName;
  onBack?: () => void;
  action?: ReactNode;
}

/** The band at the top of a screen, clear of the status bar. */
export function TopBand({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.band}>
      <GrowthLimit value={GROWTH_IN.bar}>{children}</GrowthLimit>
    </SafeAreaView>
  );
}

export function HeaderBar({ title, icon, onBack, action }: HeaderBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <TopBand>
      <Row wrap gap="none" justify="between" style={styles.bar}>
        <Row gap={onBack ? 'none' : 'sm'} style={[styles.lead, !onBack && styles.inset]}>
          {onBack && (
            <IconButton icon="chevron-back" ink="accent" label={t('back')} onPress={onBack} />
          )}
          {icon && <Icon name={icon} size="lg" ink="accent" />}
          <Text heading size="heading">
            {title}
          </Text>
        </Row>
        {action}
      </Row>
    </TopBand>
  );
}

const useStyles = themed((colours) => ({
  band: { borderBottomWidth: 1, borderColor: colours.border, backgroundColor: colours.surface },
  bar: { paddingLeft: SPACE.xs, paddingRight: SPACE.sm },
  lead: { minHeight: 56, maxWidth: '100%' },
  inset: { paddingLeft: SPACE.md },
}));
