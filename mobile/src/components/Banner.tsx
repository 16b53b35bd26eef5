import { RADIUS, SPACE, type ToneName } from '@hitohi/core/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToneStyles } from '../theme';
import { useCramped } from './growth';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

const TONE_ICONS: Record<ToneName, IconName> = {
  sky: 'information-circle',
  slate: 'information-circle',
  emerald: 'checkmark-circle',
  orange: 'alert-circle',
  red: 'alert-circle',
};

interface Props {
  tone: ToneName;
  message: string;
  title?: string;
  icon?: IconName;
  /** Makes the whole banner a button, with a chevron. */
  onPress?: () => void;
  /** Details or buttons under the message. */
  children?: ReactNode;
}

export function Banner({ tone, message, title, icon, onPress, children }: Props): ReactElement {
  const tones = useToneStyles();
  const cramped = useCramped();
  const banner = (
    <Stack role={onPress ? undefined : 'alert'} style={[styles.banner, tones[tone]]}>
      <Row align={onPress ? 'center' : 'start'}>
        {!cramped && <Icon name={icon ?? TONE_ICONS[tone]} ink={tone} />}
        <Stack grow gap="none">
          {title !== undefined && (
            <Text bold ink={tone}>
              {title}
            </Text>
          )}
          <Text size={title === undefined ? 'body' : 'caption'} ink={tone}>
            {message}
          </Text>
        </Stack>
        {onPress && <Icon name="chevron-forward" ink={tone} />}
      </Row>
      {children}
    </Stack>
  );
  return onPress ? <Tappable onPress={onPress}>{banner}</Tappable> : banner;
}

const styles = StyleSheet.create({
  banner: { padding: SPACE.md, borderWidth: 1, borderRadius: RADIUS.card },
});
