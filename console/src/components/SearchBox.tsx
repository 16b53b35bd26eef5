import { afterDelay } from '@hitohi/core/client/backoff';
import { MAX_KEYWORD_LENGTH } from '@hitohi/core/rules/search';
import { Search } from 'lucide-react';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

const TYPING_PAUSE_MS = 250;

interface SearchBoxProps {
  /** Says what is searched: "Title or site". */
  label: string;
  value: string;
  /** Called once typing pauses. */
  onChange: (value: string) => void;
}

export function SearchBox({ label, value, onChange }: SearchBoxProps): ReactElement {
  const [unsent, setUnsent] = useState<string | null>(null);
  if (unsent === value) setUnsent(null);

  const send = useEffectEvent(onChange);
  useEffect(
    () => (unsent === null ? undefined : afterDelay(TYPING_PAUSE_MS, () => send(unsent))),
    [unsent],
  );

  return (
    <span className="relative flex lg:max-w-md grow-999 basis-[9.5rem] items-center">
      <Search className="pointer-events-none absolute left-3 size-4 text-muted" />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={MAX_KEYWORD_LENGTH}
        value={unsent ?? value}
        onChange={({ target }) => setUnsent(target.value)}
        className="control w-full pl-9 text-ellipsis"
      />
    </span>
  );
}
