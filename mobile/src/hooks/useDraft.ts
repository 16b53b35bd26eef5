import { useState } from 'react';
import { useAppData } from './useAppData';

interface Draft<Values> {
  /** Spread into `useForm`. */
  formOptions: {
    defaultValues: Values;
    listeners: { onChange: (change: { formApi: { state: { values: Values } } }) => void };
  };
  /** Call once the form has been sent. */
  discard: () => void;
}

/** Keeps what is typed into a form, through leaving its screen and through signing in again. */
export function useDraft<Values extends object>(name: string, blank: Values): Draft<Values> {
  const { drafts } = useAppData().session;
  const [defaultValues] = useState(() => ({ ...blank, ...drafts.get(name) }));
  return {
    formOptions: {
      defaultValues,
      listeners: { onChange: ({ formApi }) => void drafts.set(name, formApi.state.values) },
    },
    discard: () => void drafts.delete(name),
  };
}
