import * as v from 'valibot';

export const PAGE_SIZE = 50;

/** `after` is the `next` of the page before. A list has no page numbers and no total. */
export const pageFields = { after: v.optional(v.string()) };

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  next: string | null;
}

export function pageOf<Item>(
  item: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Page<Item>> {
  return v.object({ items: v.array(item), next: v.nullable(v.string()) });
}
