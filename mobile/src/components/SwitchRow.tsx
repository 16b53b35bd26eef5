import { BRAND, SPACE, type ToneName, TOUCH_TARGET } from '@hitohi/core/theme';
import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { useColours } from '../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Layout';
import { RowWords } from './RowWords';

interface Props {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: ToneName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ label, detail, icon, tone, onChange, ...state }: Props): ReactElement {
  const colours = useColours();
  return (
    <Row gap="md" style={styles.row}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <RowWords label={label} detail={detail} />
      <Switch
        aria-label={label}
        hitSlop={SPACE.md}
        onValueChange={onChange}
        thumbColor={BRAND.horizon}
        trackColor={{ true: colours.accent, false: colours.dots.completed }}
        {...state}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TOUCH_TARGET } });
