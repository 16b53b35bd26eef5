import { useState } from 'react';

function andAncestors(element: Element | null): HTMLElement[] {
  return element instanceof HTMLElement ? [element, ...andAncestors(element.parentElement)] : [];
}

/**
 * Remembers where the keyboard is, and gives the way back there. A button may be gone by then, with
 * the row that it decided, and the list or page that held it takes its place.
 */
export function useFocusReturn(): () => void {
  const [places] = useState(() => andAncestors(document.activeElement));
  return () => {
    for (const place of places) {
      place.focus({ preventScroll: true });
      if (place === document.activeElement) return;
    }
  };
}
