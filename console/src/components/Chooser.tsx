import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import { useCommonWords } from '../i18n/common';
import { SearchBox } from './SearchBox';

interface ChooserProps<Item> {
  /** Says what is searched. */
  label: string;
  query: string;
  onQuery: (query: string) => void;
  items: Item[];
  describe: (item: Item) => { name: string; caption: string };
  onChoose: (item: Item) => void;
  /** Shown in place of an empty list. Undefined means that the list is on its way. */
  note: string | undefined;
  /** Beside the search box. */
  action?: ReactNode;
}

/** Arrows walk the box and its results. Enter in the box goes on to them, and submits no form. */
function moveFocus(event: KeyboardEvent<HTMLElement>): void {
  const isInBox = event.target instanceof HTMLInputElement;
  const step = { ArrowDown: 1, ArrowUp: -1, Enter: Number(isInBox) }[event.key];
  if (!step || event.nativeEvent.isComposing) return;
  event.preventDefault();
  const stops = [...event.currentTarget.querySelectorAll<HTMLElement>('input, li button')];
  stops[stops.findIndex((stop) => stop === event.target) + step]?.focus();
}

/** A search box over a short list, from which one is chosen. */
export function Chooser<Item extends { id: string }>(props: ChooserProps<Item>): ReactElement {
  const t = useCommonWords();
  const { label, query, onQuery, items, describe, onChoose, note = t('loading'), action } = props;
  return (
    <div className="flex flex-col gap-2" onKeyDown={moveFocus}>
      <div className="flex flex-wrap gap-2">
        <SearchBox label={label} value={query} onChange={onQuery} />
        {action}
      </div>
      <ul className="divide-y overflow-hidden rounded-control border bg-page empty:hidden">
        {items.map((item) => {
          const { name, caption } = describe(item);
          return (
            <li key={item.id}>
              <button
                type="button"
                onClick={() => onChoose(item)}
                className="flex min-h-9 w-full items-center gap-x-2 px-3 py-1 text-start -outline-offset-2 hover:bg-accent-tint max-sm:flex-wrap pointer-coarse:min-h-11"
              >
                <span className="sm:max-w-3/4 sm:shrink-0 sm:truncate">{name}</span>{' '}
                <span className="truncate text-caption text-muted">{caption}</span>
              </button>
            </li>
          );
        })}
        {items.length === 0 && note && (
          <li className="px-3 py-2 text-caption text-muted">{note}</li>
        )}
      </ul>
    </div>
  );
}
