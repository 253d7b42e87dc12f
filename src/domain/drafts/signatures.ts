import { z } from 'zod';
import { createRequiredTextSchema } from '../common/text';
import { MAX_SIGNER_NAME_LENGTH } from '../reports/report';

/** In canvas pixels. A tap or a slip of the finger is shorter. */
const MIN_SIGNATURE_LENGTH = 30;

export interface Signature {
  strokes: { x: number; y: number }[][];
  pngBase64: string;
}

function measureStrokes(strokes: Signature['strokes']): number {
  let length = 0;
  for (const points of strokes) {
    for (let index = 1; index < points.length; index++) {
      length += Math.hypot(
        points[index].x - points[index - 1].x,
        points[index].y - points[index - 1].y,
      );
    }
  }
  return length;
}

function createSignatureSchema(requiredMessage: string) {
  return z
    .custom<Signature | null>()
    .pipe(z.custom<Signature>(signature => signature !== null, requiredMessage))
    .refine(
      signature => measureStrokes(signature.strokes) >= MIN_SIGNATURE_LENGTH,
      requiredMessage,
    );
}

export const signOffSchema = z.object({
  customerSignerName: createRequiredTextSchema(MAX_SIGNER_NAME_LENGTH, 'Name of signer required'),
  customerSignature: createSignatureSchema('Customer signature required'),
  employeeSignature: createSignatureSchema('Employee signature required'),
});

export type SignOffInput = z.input<typeof signOffSchema>;
export type SignOff = z.output<typeof signOffSchema>;
