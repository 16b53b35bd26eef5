import type { Output, RawInput, Route } from '@hitohi/core/contract/route';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useToast } from '../components/Toasts';
import { useWrite } from '../data/useWrite';

/** A change that needs no form: `mutate` it from a button, and a toast says how it went. */
export function useAction<R extends Route>(
  route: R,
  done: string,
): UseMutationResult<Output<R>, Error, RawInput<R>> {
  const toast = useToast();
  return useMutation({
    mutationFn: useWrite(route),
    onMutate: () => done,
    // The words are those of the moment of the click, before the change redraws the button.
    onSuccess: (_output, _input, words) => toast(words),
    onError: (error) => toast(error.message, 'failure'),
  });
}
