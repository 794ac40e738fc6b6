import type { PrayerFacts } from '../types/prayer';
import { DAYTIME_GAH_IDS } from './prayers';

/**
 * Prayers that have no verified text. The app names them, and offers "From your book" and "Add your own text".
 * `id` names the title under `prayers.omitted.titles`.
 */
export const OMITTED_PRAYERS = [
  {
    id: 'niyayesh-avan',
    searchAliases: ['Ava Ardvisur Nyash', 'Aban Nyaish', 'Ardvisur Banu', 'Water'],
    rojIndexes: [10],
    gahIds: DAYTIME_GAH_IDS,
    noteKey: 'prayers.omitted.notes.niyayesh-avan',
  },
  {
    id: 'yasht-hormazd',
    searchAliases: ['Ahura Mazda Yasht', 'Ohrmazd Yasht', 'Hormuzd Yasht'],
    rojIndexes: [1, 8, 15, 23],
    noteKey: 'prayers.omitted.notes.yasht-hormazd',
  },
  {
    id: 'nirang-hormazd-yasht',
    searchAliases: ['Hormazd Nirang'],
    rojIndexes: [1, 8, 15, 23],
    noteKey: 'prayers.omitted.notes.nirang-hormazd-yasht',
  },
  { id: 'yasht-haptan', rojIndexes: [2, 4, 5, 7] },
  { id: 'yasht-bahman', rojIndexes: [2] },
  {
    id: 'nirang-ardibehesht-yasht',
    searchAliases: ['Ardibehesht Nirang'],
    rojIndexes: [3],
    noteKey: 'prayers.omitted.notes.nirang-ardibehesht-yasht',
  },
  { id: 'yasht-khordad', rojIndexes: [6] },
  { id: 'yasht-avan', rojIndexes: [10], gahIds: DAYTIME_GAH_IDS },
  { id: 'yasht-khorshed', rojIndexes: [11], gahIds: DAYTIME_GAH_IDS },
  { id: 'yasht-mah', rojIndexes: [12] },
  { id: 'yasht-tir', rojIndexes: [13] },
  { id: 'yasht-gosh', rojIndexes: [14] },
  { id: 'yasht-meher', rojIndexes: [16] },
  {
    id: 'nirang-meher-yasht',
    searchAliases: ['Meher Nirang'],
    rojIndexes: [16],
    noteKey: 'prayers.omitted.notes.nirang-meher-yasht',
  },
  {
    id: 'nirang-sarosh-yasht-hadokht',
    searchAliases: ['Sarosh Nirang'],
    rojIndexes: [17],
    gahIds: [...DAYTIME_GAH_IDS, 'ushahin'],
    noteKey: 'prayers.omitted.notes.nirang-sarosh-yasht-hadokht',
  },
  {
    id: 'nirang-sarosh-yasht-vadi',
    searchAliases: ['Sarosh Nirang'],
    rojIndexes: [17],
    gahIds: ['aiwisruthrem'],
    noteKey: 'prayers.omitted.notes.nirang-sarosh-yasht-vadi',
  },
  { id: 'yasht-rashne', rojIndexes: [18] },
  { id: 'yasht-farvardin', rojIndexes: [19] },
  { id: 'yasht-ram', rojIndexes: [21, 22] },
  { id: 'yasht-din', rojIndexes: [24] },
  { id: 'yasht-ashishvangh', rojIndexes: [25] },
  { id: 'yasht-ashtad', rojIndexes: [26] },
  { id: 'yasht-zamyad', rojIndexes: [28] },
  {
    id: 'nirang-hom-yasht',
    searchAliases: ['Hom Nirang'],
    noteKey: 'prayers.omitted.notes.nirang-hom-yasht',
  },
  { id: 'yasht-vanant', searchAliases: ['Vanand Yasht'], noteKey: 'prayers.omitted.notes.yasht-vanant' },
  {
    id: 'nirang-vanant-yasht',
    searchAliases: ['Vanant Nirang'],
    noteKey: 'prayers.omitted.notes.nirang-vanant-yasht',
  },
  { id: 'nirang-waking', searchAliases: ['Morning Nirang'], noteKey: 'prayers.omitted.notes.nirang-waking' },
  {
    id: 'nirang-sleep',
    searchAliases: ['Bedtime', 'Night', 'Nirang before sleep'],
    noteKey: 'prayers.omitted.notes.nirang-sleep',
  },
  { id: 'loban', searchAliases: ['Loban', 'Incense'], noteKey: 'prayers.omitted.notes.loban' },
  { id: 'gatha-ahunavad', gathaIndexes: [1] },
  { id: 'gatha-ushtavad', gathaIndexes: [2] },
  { id: 'gatha-spentomad', gathaIndexes: [3] },
  { id: 'gatha-vohukshathra', gathaIndexes: [4] },
  { id: 'gatha-vahishtoisht', gathaIndexes: [5] },
  {
    id: 'patet-pashemani',
    searchAliases: ['Patet', 'Patet Pashimani'],
    gathaIndexes: [5],
    noteKey: 'prayers.omitted.notes.patet-pashemani',
  },
] as const satisfies (PrayerFacts & { id: string; noteKey?: string })[];
