const FIRST_YEAR_NAMES: ReadonlyMap<string, string> = new Map([
  ['uthamna', 'Uthamna'],
  ['chaharum', 'Chaharum'],
  ['dasmu', 'Dasmu'],
  ['masisoSiroza', 'Siroza'],
  ['masiso', 'Masiso'],
  ['chhamsiSiroza', 'Chhamsi Siroza'],
  ['chhamsi', 'Chhamsi'],
  ['varsiSiroza', 'Varsi Siroza'],
  ['varsi', 'Varsi'],
]);

/** The id of a repeating observance ends with its customary date, such as `baj-2027-01-19`. */
const REPEATING_ID_PATTERN = /^(baj|monthlyRoj)-\d{4}-\d{2}-\d{2}$/;

export function isObservanceId(id: string): boolean {
  return FIRST_YEAR_NAMES.has(id) || REPEATING_ID_PATTERN.test(id);
}

export function getObservanceName(id: string): string {
  return FIRST_YEAR_NAMES.get(id) ?? (id.startsWith('baj') ? 'Baj' : 'Monthly Roj');
}
