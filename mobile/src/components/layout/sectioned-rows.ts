export interface ListSection<Item> {
  id: string;
  title: string;
  /** Shown at the far end of the title. */
  total?: string;
  items: Item[];
}

export type SectionedRow<Item> =
  | { type: 'heading'; id: string; title: string; total?: string }
  | { type: 'item'; id: string; item: Item; index: number; count: number };

/** Sections laid end to end, for a list that draws only the rows in sight. Empty ones drop out. */
export function sectionedRows<Item extends { id: string }>(
  sections: ListSection<Item>[],
): SectionedRow<Item>[] {
  return sections.flatMap(({ id, title, total, items }): SectionedRow<Item>[] => {
    const count = items.length;
    if (count === 0) return [];
    return [
      { type: 'heading', id, title, total },
      ...items.map((item, index) => ({ type: 'item' as const, id: item.id, item, index, count })),
    ];
  });
}
