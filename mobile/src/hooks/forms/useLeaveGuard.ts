import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type AnyFormApi, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConfirmDialogProps } from '../../components/ConfirmDialog';

/**
 * Asks before a screen with an edited form is left, by whatever way. A form that leaves from its
 * own `submit` is let through. Spread the result on a `ConfirmDialog`.
 */
export function useLeaveGuard(form: AnyFormApi): ConfirmDialogProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edited = useStore(form.store, (state) => !state.isDefaultValue);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(edited, ({ data }) => {
    if (form.state.isSubmitting) navigation.dispatch(data.action);
    else setHeld(data.action);
  });

  return {
    visible: held !== null,
    danger: true,
    title: t('discardTitle'),
    message: t('discardMessage'),
    confirmLabel: t('discard'),
    cancelLabel: t('keepEditing'),
    onCancel: () => setHeld(null),
    onConfirm: () => {
      setHeld(null);
      if (held) navigation.dispatch(held);
    },
  };
}
