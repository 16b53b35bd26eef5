import { RADIUS, SPACE, TOUCH_TARGET, TYPE_SCALE } from '@hitohi/core/theme';
import { type ReactElement, type ReactNode, type Ref, use, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { DisplayContext } from '../device/display';
import { FONT, themed, useColours } from '../theme';
import { GrowthLimit } from './growth';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  invalid?: boolean;
  icon?: IconName;
  /** A unit before the text, such as ¥. */
  prefix?: string;
  /** A control inside the box, such as a button that clears it. */
  inside?: ReactNode;
}

/** The bare box, whose label is only spoken. Forms use `TextField`, which shows it. */
export function TextBox({
  label,
  invalid,
  icon,
  prefix,
  inside,
  onFocus,
  onBlur,
  ...input
}: TextBoxProps): ReactElement {
  const { TextInput: Input } = use(DisplayContext);
  const styles = useStyles();
  const colours = useColours();
  const [focused, setFocused] = useState(false);
  return (
    <Row gap="none" style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {(icon ?? prefix) !== undefined && (
        <Row style={styles.lead}>{icon ? <Icon name={icon} /> : <Text>{prefix}</Text>}</Row>
      )}
      <Input
        aria-label={label}
        placeholderTextColor={colours.muted}
        maxFontSizeMultiplier={use(GrowthLimit)}
        cursorColor={colours.accent}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline]}
        {...input}
      />
      {inside}
    </Row>
  );
}

const useStyles = themed((colours) => ({
  box: {
    paddingHorizontal: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colours.border,
    backgroundColor: colours.page,
  },
  focused: { borderColor: colours.accent },
  invalid: { borderColor: colours.danger },
  lead: { paddingLeft: SPACE.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: SPACE.sm,
    fontFamily: FONT.regular,
    fontSize: TYPE_SCALE.body.fontSize,
    color: colours.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingTop: SPACE.md, textAlignVertical: 'top' },
}));
