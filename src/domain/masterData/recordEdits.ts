/** Returns an `updatedAt` later than that of `record`, whatever the device clock says. */
export function getNextUpdatedAt(record: { updatedAt: number }, now: number): number {
  return Math.max(now, record.updatedAt + 1);
}
