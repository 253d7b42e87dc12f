import { z } from 'zod';

/** An id that addresses exactly one Firestore document: no "/", "..", or "__name__" form. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);
