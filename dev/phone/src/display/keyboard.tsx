import { type ReactElement, useEffect } from 'react';
import { type KeyboardAvoidingViewProps, useWindowDimensions, View } from 'react-native';
import { create } from 'zustand';
import { useSettings } from '../settings';

/** Phones' keyboards take from 37% of a tall screen to 45% of a short one. */
const SHARE_OF_SCREEN = 0.42;

const useField = create<Element | null>(() => null);

function followFocus(): void {
  useField.setState(document.querySelector('input:not([role=switch]):focus, textarea:focus'), true);
}

function useKeyboardHeight(): number {
  const { height } = useWindowDimensions();
  const shown = useSettings((settings) => settings.keyboard);
  return useField() && shown ? Math.round(height * SHARE_OF_SCREEN) : 0;
}

export function KeyboardRoom(props: KeyboardAvoidingViewProps): ReactElement {
  const { keyboardVerticalOffset = 0, style, children } = props;
  const paddingBottom = Math.max(useKeyboardHeight() + keyboardVerticalOffset, 0);
  return <View style={[style, { paddingBottom }]}>{children}</View>;
}

/** Takes a keyboard's room while a field has the focus. The typing is done on a real one. */
export function Keyboard(): ReactElement | null {
  const height = useKeyboardHeight();
  const field = useField();
  // Both systems scroll the field that has the focus into what is left of its scroll view.
  useEffect(() => void field?.scrollIntoView({ block: 'nearest' }), [field, height]);

  useEffect(() => {
    // Going at `focusout` would move a button away from under the click that took the focus.
    const events = ['focusin', 'click', 'keyup'] as const;
    const follow = ({ type, target }: Event): void => {
      if (type !== 'focusin' || 'select' in (target as Element)) setTimeout(followFocus);
    };
    const removals = new MutationObserver(() => {
      if (useField.getState()?.isConnected === false) followFocus();
    });
    for (const event of events) addEventListener(event, follow, true);
    removals.observe(document.body, { childList: true, subtree: true });
    return () => {
      for (const event of events) removeEventListener(event, follow, true);
      removals.disconnect();
    };
  }, []);

  if (height === 0) return null;
  return (
    <button className="system-keyboard" style={{ height }}>
      Hide keyboard
    </button>
  );
}
