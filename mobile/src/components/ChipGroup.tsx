import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from './Chip';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface Props<Option> {
  title: string;
  /** Where the sheet around it already says the title. */
  titleHidden?: boolean;
  /** For a few short options, which then fill one row. */
  grow?: boolean;
  role: 'radio' | 'checkbox';
  options: readonly Option[];
  chosen: readonly Option[];
  labelOf: (option: Option) => string;
  onPress: (option: Option) => void;
}

export function ChipGroup<Option extends string | number>(group: Props<Option>): ReactElement {
  const { title, role } = group;
  return (
    <Stack gap="xs">
      {!group.titleHidden && <Text bold>{title}</Text>}
      <Row
        wrap
        gap={group.grow ? 'xs' : 'sm'}
        style={styles.chips}
        role={role === 'radio' ? 'radiogroup' : 'group'}
        aria-label={title}
      >
        {group.options.map((option) => (
          <Chip
            key={option}
            role={role}
            grow={group.grow}
            label={group.labelOf(option)}
            selected={group.chosen.includes(option)}
            onPress={() => group.onPress(option)}
          />
        ))}
      </Row>
    </Stack>
  );
}

// A chip's touch target is taller than its pill, which already parts the lines.
const styles = StyleSheet.create({ chips: { rowGap: 0 } });
