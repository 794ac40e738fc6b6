export type OmittedPrayer = { title: string; rojIndexes: number[]; searchAliases: string[] };

/** Prayers that have no verified text in prayers.json. The app names them and points to the Khordeh Avesta. */
export const OMITTED_PRAYERS: readonly OmittedPrayer[] = [
  { title: 'Doa Tandorosti', rojIndexes: [], searchAliases: ['Dua Tandarosti', 'Tandurasti'] },
  { title: 'Din no Kalmo', rojIndexes: [24], searchAliases: ['Deen no Kalmo'] },
  { title: 'A Airyema Ishyo', rojIndexes: [3], searchAliases: ['Airyaman'] },
  { title: 'Cherag no Namaskar', rojIndexes: [], searchAliases: ['Diva no Namaskar'] },
  { title: 'Dokhma no Namaskar', rojIndexes: [], searchAliases: [] },
  { title: 'Prayer when offering loban', rojIndexes: [], searchAliases: [] },
  { title: 'Nirang after waking', rojIndexes: [], searchAliases: [] },
  { title: 'Nirang-i Gomez', rojIndexes: [], searchAliases: ['Nirang-i Abezar'] },
  { title: 'Nirang before sleep', rojIndexes: [], searchAliases: [] },
  { title: 'Nirang of the Hormazd Yasht', rojIndexes: [1, 8, 15, 23], searchAliases: [] },
  { title: 'Nirang of the Ardibehesht Yasht', rojIndexes: [3], searchAliases: [] },
  { title: 'Nirang of the Meher Yasht', rojIndexes: [16], searchAliases: [] },
  { title: 'Nirang of the Sarosh Yasht Hadokht', rojIndexes: [17], searchAliases: [] },
  { title: 'Nirang of the Sarosh Yasht Vadi', rojIndexes: [17], searchAliases: [] },
  { title: 'Nirang of the Hom Yasht', rojIndexes: [], searchAliases: [] },
  { title: 'Nirang of the Vanant Yasht', rojIndexes: [], searchAliases: [] },
  { title: 'Baj and Nirang for cut hair', rojIndexes: [], searchAliases: [] },
  { title: 'Baj and Nirang for cut nails', rojIndexes: [], searchAliases: [] },
];
