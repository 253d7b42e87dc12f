import { z } from 'zod';

/** A client time that a Firestore Timestamp and a four-digit local date can both represent. */
export const epochMsSchema = z
  .int()
  .min(0)
  .max(Date.UTC(9999, 0, 1));
