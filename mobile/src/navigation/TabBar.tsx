import { RADIUS, SPACE } from '@hitohi/core/theme';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BottomBar } from '../components/BottomBar';
import { GROWTH_IN } from '../components/growth';
import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { themed } from '../theme';
import type { TabParams } from './params';

export const ICON_OF_TAB = {
  Search: 'map',
  Calendar: 'calendar',
  Notifications: 'notifications',
  MyPage: 'person-circle',
} as const;

/** Unlike the stock bar, a tab takes the width that its label needs, so none is cut short. */
export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.bar}>
      <BottomBar role="tablist" growth={GROWTH_IN.tabs} style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const { title, tabBarBadge, tabBarAccessibilityLabel } = descriptors[key]?.options ?? {};
          const icon = ICON_OF_TAB[name as keyof TabParams];
          const active = index === state.index;
          const ink = active ? 'accent' : 'muted';
          return (
            <Tappable
              key={key}
              role="tab"
              aria-label={tabBarAccessibilityLabel ?? title}
              aria-selected={active}
              style={styles.tab}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
                if (!active) navigation.navigate(name);
              }}
            >
              <Icon name={active ? icon : `${icon}-outline`} size="lg" ink={ink} />
              <Text size="caption" bold={active} ink={ink}>
                {title}
              </Text>
              {tabBarBadge !== undefined && (
                <View style={styles.badge}>
                  <Text bold size="caption" ink="onDanger" align="center" allowFontScaling={false}>
                    {tabBarBadge}
                  </Text>
                </View>
              )}
            </Tappable>
          );
        })}
      </BottomBar>
    </SafeAreaView>
  );
}

const useStyles = themed((colours) => ({
  bar: { borderTopWidth: 1, borderColor: colours.border, backgroundColor: colours.surface },
  tabs: { flexDirection: 'row' },
  tab: { flexGrow: 1, minWidth: '23%', alignItems: 'center', paddingVertical: SPACE.sm },
  badge: {
    position: 'absolute',
    top: SPACE.xs,
    left: '53%',
    minWidth: 18,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colours.danger,
  },
}));
