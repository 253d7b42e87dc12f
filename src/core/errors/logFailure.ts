/** Returns a rejection handler for background work whose failure loses no data. */
export function logFailure(operationName: string): (error: unknown) => void {
  return error => console.warn(`${operationName} failed`, error);
}
