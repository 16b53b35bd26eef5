import type { AnyFormApi } from '@tanstack/react-form';
import { useEffect } from 'react';
import { useAppData } from '../useAppData';

/** Keeps what was typed when the server ends the sign-in, and puts it back when the form reopens. */
export function useDraft(name: string, form: AnyFormApi): void {
  const { drafts, store } = useAppData().session;
  useEffect(() => {
    for (const [field, typed] of Object.entries(drafts.get(name) ?? {})) {
      form.setFieldValue(field, typed);
    }
    drafts.delete(name);
    return store.subscribe(({ expired }) => {
      const values: unknown = form.state.values;
      if (expired) drafts.set(name, values);
    });
  }, [drafts, store, name, form]);
}
