/** The Labour Standards Act, article 34: 45 minutes over six working hours, and 60 over eight. */
export function legalBreakMinutes(workedMinutes: number): number {
  if (workedMinutes > 8 * 60) return 60;
  return workedMinutes > 6 * 60 ? 45 : 0;
}
