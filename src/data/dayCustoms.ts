// Each list is in calendar order. `id` names the day's messages in meanings.json. `longPrayerIds` are the
// Yashts, Niyayeshes or Gathas that are recited on it.

export const ROJ_CUSTOMS = [
  { id: 'hormazd', longPrayerIds: ['hormazdYasht'] },
  { id: 'bahman', longPrayerIds: ['haptanYasht', 'bahmanYasht'] },
  { id: 'ardibehesht', longPrayerIds: ['ardibeheshtYasht'] },
  { id: 'shehrevar', longPrayerIds: ['haptanYasht'] },
  { id: 'aspandarmad', longPrayerIds: ['haptanYasht'] },
  { id: 'khordad', longPrayerIds: ['khordadYasht'] },
  { id: 'amardad', longPrayerIds: ['haptanYasht'] },
  { id: 'daePaAdar', longPrayerIds: ['hormazdYasht'] },
  { id: 'adar', longPrayerIds: ['atashNiyayesh'] },
  { id: 'avan', longPrayerIds: ['avanYasht', 'avanArdvisurNiyayesh'] },
  { id: 'khorshed', longPrayerIds: ['khorshedYasht', 'khorshedNiyayesh'] },
  { id: 'mohor', longPrayerIds: ['mahYasht', 'mahBokhtarNiyayesh'] },
  { id: 'tir', longPrayerIds: ['tirYasht'] },
  { id: 'gosh', longPrayerIds: ['goshYasht'] },
  { id: 'daePaMeher', longPrayerIds: ['hormazdYasht'] },
  { id: 'meher', longPrayerIds: ['meherYasht', 'meherNiyayesh'] },
  { id: 'sarosh', longPrayerIds: ['saroshYashtHadokht', 'saroshYashtVadi'] },
  { id: 'rashne', longPrayerIds: ['rashneYasht'] },
  { id: 'farvardin', longPrayerIds: ['farvardinYasht'] },
  { id: 'behram', longPrayerIds: ['behramYasht'] },
  { id: 'ram', longPrayerIds: ['ramYasht'] },
  { id: 'govad', longPrayerIds: ['ramYashtToVayu'] },
  { id: 'daePaDin', longPrayerIds: ['hormazdYasht'] },
  { id: 'din', longPrayerIds: ['dinYasht'] },
  { id: 'ashishvangh', longPrayerIds: ['ashishvanghYasht'] },
  { id: 'ashtad', longPrayerIds: ['ashtadYasht'] },
  { id: 'asman', longPrayerIds: [] },
  { id: 'zamyad', longPrayerIds: ['zamyadYasht'] },
  { id: 'mareshpand', longPrayerIds: [] },
  { id: 'aneran', longPrayerIds: [] },
] as const;

export const GATHA_CUSTOMS = [
  { id: 'ahunavad', longPrayerIds: ['ahunavadGatha'] },
  { id: 'ushtavad', longPrayerIds: ['ushtavadGatha'] },
  { id: 'spentomad', longPrayerIds: ['spentomadGatha'] },
  { id: 'vohukshathra', longPrayerIds: ['vohukshathraGatha'] },
  { id: 'vahishtoisht', longPrayerIds: ['vahishtoishtGatha', 'patetPashemani'] },
  { id: 'avardadSalGah', longPrayerIds: [] },
] as const;
