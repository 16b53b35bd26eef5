import { COLOURS, SPACE, type ToneName, TOUCH_TARGET } from '@hitohi/core/theme';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';
import { useColours } from '../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Layout';
import { RowWords } from './RowWords';

const THUMB = { thumbColor: COLOURS.light.page, activeThumbColor: COLOURS.light.page };

interface Props {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: ToneName;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The words can be tapped as well. A screen reader and a keyboard stop at the switch alone. */
export function SwitchRow({ label, detail, icon, tone, value, onChange }: Props): ReactElement {
  const colours = useColours();
  return (
    <Row gap="md">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        {icon && <IconTile icon={icon} tone={tone} />}
        <RowWords label={label} detail={detail} />
      </Pressable>
      <Switch
        {...THUMB}
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colours.accent, false: colours.dots.completed }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  words: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
});
