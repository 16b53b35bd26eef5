import { RADIUS, SPACE } from '@hitohi/core/theme';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed } from '../theme';
import { GROWTH_IN, GrowthLimit } from './growth';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ visible, title, onClose, footer, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const homeBar = { paddingBottom: useSafeAreaInsets().bottom };
  return (
    <Overlay place="bottom" visible={visible} label={title} onClose={onClose}>
      <View style={[styles.sheet, homeBar]}>
        <Row style={styles.head}>
          <Text heading grow size="heading" maxFontSizeMultiplier={GROWTH_IN.bar}>
            {title}
          </Text>
          <IconButton icon="close" label={t('close')} onPress={onClose} />
        </Row>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {Boolean(footer) && (
          <Stack style={styles.footer}>
            <GrowthLimit value={GROWTH_IN.bar}>{footer}</GrowthLimit>
          </Stack>
        )}
      </View>
    </Overlay>
  );
}

const useStyles = themed((colours) => ({
  sheet: {
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderColor: colours.border,
    backgroundColor: colours.page,
  },
  head: { padding: SPACE.sm, paddingLeft: SPACE.lg },
  footer: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderColor: colours.border,
  },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
}));
