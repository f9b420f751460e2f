/** Returns `2.5%` for 250. */
export function formatBasisPoints(basisPoints: number): string {
  return `${basisPoints / 100}%`;
}
