import { useState } from 'react';

export interface Selection {
  selectedIds: ReadonlySet<string>;
  setSelected(ids: string[], isSelected: boolean): void;
  clearSelection(): void;
}

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  function setSelected(ids: string[], isSelected: boolean) {
    const nextIds = new Set(selectedIds);
    ids.forEach(id => (isSelected ? nextIds.add(id) : nextIds.delete(id)));
    setSelectedIds(nextIds);
  }

  return { selectedIds, setSelected, clearSelection: () => setSelectedIds(new Set()) };
}
