import { SPACE } from '@hitohi/core/theme';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';
import { themed } from '../theme';
import { BottomBar } from './BottomBar';
import { useCramped } from './growth';
import { usePullToRefresh } from './usePullToRefresh';

/** The edges that neither a header nor the tab bar already keeps clear. */
const OPEN_EDGES = {
  stack: ['left', 'right', 'bottom'],
  tab: ['left', 'right'],
  bare: ['left', 'right', 'bottom', 'top'],
} as const satisfies Record<string, readonly Edge[]>;

/** Holds a field with its label and its error. */
const LEAST_BODY = 170;

interface Props {
  /** `stack` has a header, `tab` also has the tab bar, and `bare` has neither. */
  kind?: keyof typeof OPEN_EDGES;
  /** Off for a map or a list, which fills the screen and scrolls by itself. */
  scrolls?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The footer holds sentences. Under large text it would fill the screen, so it ends the page. */
  wordyFooter?: boolean;
  children: ReactNode;
}

export function Screen({
  kind = 'stack',
  scrolls = true,
  onRefresh,
  footer,
  wordyFooter = false,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const refreshControl = usePullToRefresh(onRefresh);
  const footerScrolls = useCramped() && wordyFooter;
  return (
    <SafeAreaView edges={OPEN_EDGES[kind]} style={styles.page}>
      {scrolls ? (
        <ScrollView
          tabIndex={0}
          style={styles.body}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
        >
          {children}
          {footerScrolls && footer}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {Boolean(footer) && !footerScrolls && (
        <BottomBar style={styles.bar}>
          <ScrollView
            tabIndex={0}
            style={styles.snug}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.footer}
          >
            {footer}
          </ScrollView>
        </BottomBar>
      )}
    </SafeAreaView>
  );
}

const useStyles = themed((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  // Over a keyboard on a small phone, the footer gives way to the field that is being filled.
  body: { flexGrow: 1, flexShrink: 0, flexBasis: LEAST_BODY, maxHeight: '100%' },
  content: { flexGrow: 1, gap: SPACE.md, padding: SPACE.lg },
  bar: { flexShrink: 1, borderTopWidth: 1, borderColor: colours.border },
  snug: { flexGrow: 0 },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
}));
