import { useSearchParams } from 'react-router';

/** Text that lives in the address, so that a view can be reloaded and shared. */
export function useFilter(name: string, usual = ''): [string, (value: string) => void] {
  const [params, setParams] = useSearchParams();

  function set(value: string): void {
    // Read from the address itself, which another filter may have changed since this was drawn.
    const next = new URLSearchParams(location.search);
    if (value === usual) next.delete(name);
    else next.set(name, value);
    setParams(next, { replace: true, preventScrollReset: true });
  }

  return [params.get(name) ?? usual, set];
}

/** One of these choices. The first holds unless the address names another. */
export function useChoiceFilter<const Choice extends string>(
  name: string,
  choices: readonly [Choice, ...Choice[]],
): [Choice, (choice: Choice) => void] {
  const [named, set] = useFilter(name, choices[0]);
  return [choices.find((choice) => choice === named) ?? choices[0], set];
}
