import { SPACE, type ToneName } from '@hitohi/core/theme';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Divider, Row } from './Layout';
import { RowWords } from './RowWords';
import { Section } from './Section';
import { Tappable } from './Tappable';

/** A card of `MenuRow`s with a line between each two. */
export function Menu({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  const card = (
    <Card padding="none" gap="none">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
  return title === undefined ? card : <Section title={title}>{card}</Section>;
}

interface RowProps {
  icon: IconName;
  tone?: ToneName;
  label: string;
  detail?: string;
  /** In place of the chevron. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function MenuRow({
  icon,
  tone,
  label,
  detail,
  trailing = <Icon name="chevron-forward" />,
  onPress,
}: RowProps): ReactElement {
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <RowWords label={label} detail={detail} />
        {trailing}
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({ row: { padding: SPACE.md } });
