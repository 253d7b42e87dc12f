const AUTOMATIC_REMARK_PATTERN = /^(Counter replaced or reset: .*|Corrects report \S+\.)$/;

export function createResetRemark(counterPrev: number, counterNow: number): string {
  return `Counter replaced or reset: previous reading ${counterPrev}, new reading ${counterNow}.`;
}

export function createCorrectionRemark(correctedReportNumber: string): string {
  return `Corrects report ${correctedReportNumber}.`;
}

/** Returns the lines of sealed `remarks` that the technician typed. */
export function removeAutomaticRemarks(remarks: string): string {
  return remarks
    .split('\n')
    .filter(line => !AUTOMATIC_REMARK_PATTERN.test(line))
    .join('\n');
}
