import type { Phone } from './phone';

/** Runs in the page. */
function findFaults(): string[] {
  const texts = document.querySelectorAll<HTMLElement>(
    '[dir="auto"]:not(input, textarea, [aria-hidden="true"], [aria-hidden="true"] *, .map *)',
  );
  const systemBars = [...document.querySelectorAll('.system-notch, .system-home-bar')].map((bar) =>
    bar.getBoundingClientRect(),
  );
  const scrolls = (part: Element | null): boolean =>
    part !== null && (getComputedStyle(part).overflowY === 'auto' || scrolls(part.parentElement));
  const breaksAFigure = (node: ChildNode): boolean =>
    node instanceof Text &&
    [...node.data.matchAll(/¥[\d,]+|\d+:\d\d[\d:\u2060–〜翌]*/g)].some(({ 0: figure, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + figure.length);
      return range.getClientRects().length > 1;
    });

  return [...texts].flatMap((text) => {
    const { left, right, top, bottom } = text.getBoundingClientRect();
    const hasEllipsis = getComputedStyle(text).textOverflow === 'ellipsis';
    const faults = {
      'past the side': left < 0 || right > innerWidth,
      'cut off': text.scrollWidth > text.clientWidth + 1 && !hasEllipsis,
      'under a system bar':
        !scrolls(text) && systemBars.some((bar) => top < bar.bottom && bottom > bar.top),
      'a figure on two lines': [...text.childNodes].some(breaksAFigure),
    };
    return Object.entries(faults).flatMap(([fault, found]) =>
      found ? `${fault}: ${text.innerText}` : [],
    );
  });
}

/** Each text of the screen in front that cannot be read whole, once pending changes are drawn. */
export async function layoutFaults({ page }: Phone): Promise<string[]> {
  await page.evaluate(
    () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
  );
  return page.evaluate(findFaults);
}
