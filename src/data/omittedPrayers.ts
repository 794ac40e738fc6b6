/** Prayers that have no verified text in prayers.json. The app names them and points to the Khordeh Avesta. */
export const OMITTED_PRAYERS = [
  { id: 'doaTandorosti', rojIndexes: [], searchAliases: ['Dua Tandarosti', 'Tandurasti'] },
  { id: 'dinNoKalmo', rojIndexes: [24], searchAliases: ['Deen no Kalmo'] },
  { id: 'aAiryemaIshyo', rojIndexes: [3], searchAliases: ['Airyaman'] },
  { id: 'cheragNoNamaskar', rojIndexes: [], searchAliases: ['Diva no Namaskar'] },
  { id: 'dokhmaNoNamaskar', rojIndexes: [], searchAliases: [] },
  { id: 'prayerWhenOfferingLoban', rojIndexes: [], searchAliases: [] },
  { id: 'nirangAfterWaking', rojIndexes: [], searchAliases: [] },
  { id: 'nirangIGomez', rojIndexes: [], searchAliases: ['Nirang-i Abezar'] },
  { id: 'nirangBeforeSleep', rojIndexes: [], searchAliases: [] },
  { id: 'nirangHormazdYasht', rojIndexes: [1, 8, 15, 23], searchAliases: [] },
  { id: 'nirangArdibeheshtYasht', rojIndexes: [3], searchAliases: [] },
  { id: 'nirangMeherYasht', rojIndexes: [16], searchAliases: [] },
  { id: 'nirangSaroshYashtHadokht', rojIndexes: [17], searchAliases: [] },
  { id: 'nirangSaroshYashtVadi', rojIndexes: [17], searchAliases: [] },
  { id: 'nirangHomYasht', rojIndexes: [], searchAliases: [] },
  { id: 'nirangVanantYasht', rojIndexes: [], searchAliases: [] },
  { id: 'bajAndNirangForCutHair', rojIndexes: [], searchAliases: [] },
  { id: 'bajAndNirangForCutNails', rojIndexes: [], searchAliases: [] },
] as const;

export type OmittedPrayer = (typeof OMITTED_PRAYERS)[number];
