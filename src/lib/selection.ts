/** Returns `selectedIds` with `id` added, or removed if it was there. */
export function toggleSelection(selectedIds: readonly string[], id: string): string[] {
  return selectedIds.includes(id) ? selectedIds.filter((otherId) => otherId !== id) : [...selectedIds, id];
}
