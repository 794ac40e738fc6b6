import type { Passage, PrayerFacts } from '../../types/prayer';
import { SIROZA_01 } from './siroza/siroza01';
import { SIROZA_02 } from './siroza/siroza02';
import { SIROZA_03 } from './siroza/siroza03';
import { SIROZA_04 } from './siroza/siroza04';
import { SIROZA_05 } from './siroza/siroza05';
import { SIROZA_06 } from './siroza/siroza06';
import { SIROZA_07 } from './siroza/siroza07';
import { SIROZA_08 } from './siroza/siroza08';
import { SIROZA_09 } from './siroza/siroza09';
import { SIROZA_10 } from './siroza/siroza10';
import { SIROZA_11 } from './siroza/siroza11';
import { SIROZA_12 } from './siroza/siroza12';
import { SIROZA_13 } from './siroza/siroza13';
import { SIROZA_14 } from './siroza/siroza14';
import { SIROZA_15 } from './siroza/siroza15';
import { SIROZA_16 } from './siroza/siroza16';
import { SIROZA_17 } from './siroza/siroza17';
import { SIROZA_18 } from './siroza/siroza18';
import { SIROZA_19 } from './siroza/siroza19';
import { SIROZA_20 } from './siroza/siroza20';
import { SIROZA_21 } from './siroza/siroza21';
import { SIROZA_22 } from './siroza/siroza22';
import { SIROZA_23 } from './siroza/siroza23';
import { SIROZA_24 } from './siroza/siroza24';
import { SIROZA_25 } from './siroza/siroza25';
import { SIROZA_26 } from './siroza/siroza26';
import { SIROZA_27 } from './siroza/siroza27';
import { SIROZA_28 } from './siroza/siroza28';
import { SIROZA_29 } from './siroza/siroza29';
import { SIROZA_30 } from './siroza/siroza30';
import { AHMAI_RAESHCHA } from './texts/ahmaiRaeshcha';
import { AIRYEMA_ISHYO } from './texts/airyemaIshyo';
import { ASHEM_VOHU } from './texts/ashemVohu';
import { BAJ_MEALS } from './texts/bajMeals';
import { CHERAG_NO_NAMASKAR } from './texts/cheragNoNamaskar';
import { DIN_NO_KALMO } from './texts/dinNoKalmo';
import { DOA_TANDOROSTI } from './texts/doaTandorosti';
import { FRAMRAOT_HA } from './texts/framraotHa';
import { GAH_AIWISRUTHREM } from './texts/gahAiwisruthrem';
import { GAH_HAVAN } from './texts/gahHavan';
import { GAH_PRAYER_AIWISRUTHREM } from './texts/gahPrayerAiwisruthrem';
import { GAH_PRAYER_HAVAN } from './texts/gahPrayerHavan';
import { GAH_PRAYER_RAPITHWIN } from './texts/gahPrayerRapithwin';
import { GAH_PRAYER_USHAHIN } from './texts/gahPrayerUshahin';
import { GAH_PRAYER_UZIRIN } from './texts/gahPrayerUzirin';
import { GAH_RAPITHWIN } from './texts/gahRapithwin';
import { GAH_USHAHIN } from './texts/gahUshahin';
import { GAH_UZIRIN } from './texts/gahUzirin';
import { HAZANGREM } from './texts/hazangrem';
import { HOSHBAM } from './texts/hoshbam';
import { HUNDRED_AND_ONE_NAMES } from './texts/hundredAndOneNames';
import { JASA_ME_AVANGHE_MAZDA } from './texts/jasaMeAvangheMazda';
import { JASA_ME_AVANGHE_MAZDA_CLOSING } from './texts/jasaMeAvangheMazdaClosing';
import { KEM_NA_MAZDA } from './texts/kemNaMazda';
import { KEM_NA_MAZDA_OPENING } from './texts/kemNaMazdaOpening';
import { KERFEH_MOZD } from './texts/kerfehMozd';
import { NAM_SETAYASHNE } from './texts/namSetayashne';
import { NAMASKAR_DIRECTIONS } from './texts/namaskarDirections';
import { NAMASKAR_DOKHMA } from './texts/namaskarDokhma';
import { NAMASKAR_MOUNTAINS } from './texts/namaskarMountains';
import { NAMASKAR_MUKTAD } from './texts/namaskarMuktad';
import { NAMASKAR_PLANTS } from './texts/namaskarPlants';
import { NAMASKAR_WATER } from './texts/namaskarWater';
import { NIRANG_BATH } from './texts/nirangBath';
import { NIRANG_GOMEZ } from './texts/nirangGomez';
import { NIRANG_HAIR } from './texts/nirangHair';
import { NIRANG_KUSTI } from './texts/nirangKusti';
import { NIRANG_NAILS } from './texts/nirangNails';
import { NIYAYESH_ATASH } from './texts/niyayeshAtash';
import { NIYAYESH_KHORSHED } from './texts/niyayeshKhorshed';
import { NIYAYESH_MAH_BOKHTAR } from './texts/niyayeshMahBokhtar';
import { NIYAYESH_MEHER } from './texts/niyayeshMeher';
import { SAROSH_BAJ } from './texts/saroshBaj';
import { VISPA_HUMATA } from './texts/vispaHumata';
import { YASHT_ARDIBEHESHT } from './texts/yashtArdibehesht';
import { YASHT_BEHRAM } from './texts/yashtBehram';
import { YASHT_HOM } from './texts/yashtHom';
import { YASHT_SAROSH_HADOKHT } from './texts/yashtSaroshHadokht';
import { YASHT_SAROSH_VADI } from './texts/yashtSaroshVadi';
import { YATHA_AHU_VAIRYO } from './texts/yathaAhuVairyo';
import { YENGHE_HATAM } from './texts/yengheHatam';

export const DAYTIME_GAH_IDS = ['havan', 'secondHavan', 'rapithwin', 'uzirin'] as const;

const SIROZA_ALIASES = ['Siroza', 'Khshnuman'];

/**
 * Every text that ships, in the order of the book. `id` also names its messages under `prayers.byId`.
 * With inline requires, the file of a text is evaluated only when its `loadPassages` is called.
 */
export const PRAYER_TEXTS = [
  { id: 'ashem-vohu', searchAliases: ['Ashem Vahu'], loadPassages: () => ASHEM_VOHU },
  {
    id: 'yatha-ahu-vairyo',
    searchAliases: ['Ahunavar', 'Ahuna Vairya', 'Ahunwar'],
    loadPassages: () => YATHA_AHU_VAIRYO,
  },
  { id: 'yenghe-hatam', searchAliases: ['Yenghe Haataam'], loadPassages: () => YENGHE_HATAM },
  { id: 'kem-na-mazda', searchAliases: ['Kemna Mazda'], loadPassages: () => KEM_NA_MAZDA },
  { id: 'kem-na-mazda-opening', loadPassages: () => KEM_NA_MAZDA_OPENING },
  {
    id: 'nirang-kusti',
    searchAliases: ['Hormazd Khodae', 'Ahuramazda Khodai', 'Kushti'],
    loadPassages: () => NIRANG_KUSTI,
  },
  {
    id: 'jasa-me-avanghe-mazda',
    searchAliases: ['Mazdayasno Ahmi', 'Jasme Avanghe Mazda'],
    loadPassages: () => JASA_ME_AVANGHE_MAZDA,
  },
  {
    id: 'sarosh-baj',
    searchAliases: ['Srosh Baj', 'Sarosh Vaj'],
    rojIndexes: [17],
    loadPassages: () => SAROSH_BAJ,
  },
  { id: 'ahmai-raeshcha', searchAliases: ['Ahmai Raescha'], loadPassages: () => AHMAI_RAESHCHA },
  { id: 'hazangrem', searchAliases: ['Hazanghrem'], loadPassages: () => HAZANGREM },
  { id: 'jasa-me-avanghe-mazda-closing', loadPassages: () => JASA_ME_AVANGHE_MAZDA_CLOSING },
  { id: 'kerfeh-mozd', searchAliases: ['Kerfe Mozd'], loadPassages: () => KERFEH_MOZD },
  { id: 'hoshbam', searchAliases: ['Hoshbaam', 'Hushbam', 'Dawn'], loadPassages: () => HOSHBAM },
  {
    id: 'gah-prayer-havan',
    searchAliases: ['Gah'],
    gahIds: ['havan', 'secondHavan'],
    loadPassages: () => GAH_PRAYER_HAVAN,
  },
  {
    id: 'gah-prayer-rapithwin',
    searchAliases: ['Gah'],
    gahIds: ['rapithwin'],
    loadPassages: () => GAH_PRAYER_RAPITHWIN,
  },
  {
    id: 'gah-prayer-uzirin',
    searchAliases: ['Gah'],
    gahIds: ['uzirin'],
    loadPassages: () => GAH_PRAYER_UZIRIN,
  },
  {
    id: 'gah-prayer-aiwisruthrem',
    searchAliases: ['Gah'],
    gahIds: ['aiwisruthrem'],
    loadPassages: () => GAH_PRAYER_AIWISRUTHREM,
  },
  {
    id: 'gah-prayer-ushahin',
    searchAliases: ['Gah'],
    gahIds: ['ushahin'],
    loadPassages: () => GAH_PRAYER_USHAHIN,
  },
  { id: 'gah-havan', searchAliases: ['Gah'], loadPassages: () => GAH_HAVAN },
  { id: 'gah-rapithwin', searchAliases: ['Gah'], loadPassages: () => GAH_RAPITHWIN },
  { id: 'gah-uzirin', searchAliases: ['Gah'], loadPassages: () => GAH_UZIRIN },
  { id: 'gah-aiwisruthrem', searchAliases: ['Gah'], loadPassages: () => GAH_AIWISRUTHREM },
  { id: 'gah-ushahin', searchAliases: ['Gah'], loadPassages: () => GAH_USHAHIN },
  {
    id: 'niyayesh-khorshed',
    searchAliases: ['Khorshed Nyash', 'Khurshed Nyaish', 'Sun'],
    rojIndexes: [11],
    gahIds: DAYTIME_GAH_IDS,
    loadPassages: () => NIYAYESH_KHORSHED,
  },
  {
    id: 'niyayesh-meher',
    searchAliases: ['Meher Nyash', 'Mehr Nyaish'],
    rojIndexes: [16],
    gahIds: DAYTIME_GAH_IDS,
    loadPassages: () => NIYAYESH_MEHER,
  },
  {
    id: 'niyayesh-mah-bokhtar',
    searchAliases: ['Mah Bokhtar Nyash', 'Mah Nyaish', 'Mohor Niyayesh', 'Moon'],
    rojIndexes: [12],
    loadPassages: () => NIYAYESH_MAH_BOKHTAR,
  },
  {
    id: 'niyayesh-atash',
    searchAliases: ['Atash Nyash', 'Atash Behram Nyaish', 'Fire'],
    rojIndexes: [3, 9],
    loadPassages: () => NIYAYESH_ATASH,
  },
  { id: 'vispa-humata', loadPassages: () => VISPA_HUMATA },
  {
    id: 'nam-setayashne',
    searchAliases: ['Nam Setayashne', 'Nam Stayishn', 'Doa Naam Setayashneh'],
    loadPassages: () => NAM_SETAYASHNE,
  },
  {
    id: 'namaskar-directions',
    searchAliases: ['Char Disha no Namaskar', 'Chaar Dishano Namaskar', 'Nemo aongham'],
    gahIds: DAYTIME_GAH_IDS,
    loadPassages: () => NAMASKAR_DIRECTIONS,
  },
  {
    id: 'yasht-ardibehesht',
    searchAliases: ['Ardibehest Yasht', 'Ardwahisht Yasht', 'Asha Vahishta Yasht'],
    rojIndexes: [3],
    loadPassages: () => YASHT_ARDIBEHESHT,
  },
  {
    id: 'yasht-sarosh-hadokht',
    searchAliases: ['Srosh Yasht Hadokht', 'Sarosh Hadokht', 'Sraosha Yasht'],
    rojIndexes: [17],
    gahIds: ['havan', 'secondHavan', 'rapithwin', 'uzirin', 'ushahin'],
    loadPassages: () => YASHT_SAROSH_HADOKHT,
  },
  {
    id: 'yasht-sarosh-vadi',
    searchAliases: [
      'Srosh Yasht Vadi',
      'Moti Sarosh Yasht',
      'Ratni Sarosh Yasht',
      'Yasna 57',
      'Sraosha Yasht',
    ],
    rojIndexes: [17],
    gahIds: ['aiwisruthrem'],
    loadPassages: () => YASHT_SAROSH_VADI,
  },
  {
    id: 'yasht-behram',
    searchAliases: ['Bahram Yasht', 'Warharan Yasht', 'Verethraghna Yasht'],
    rojIndexes: [20],
    loadPassages: () => YASHT_BEHRAM,
  },
  {
    id: 'yasht-hom',
    searchAliases: ['Nani Hom Yasht', 'Haoma Yasht', 'Short Hom Yasht'],
    loadPassages: () => YASHT_HOM,
  },
  {
    id: '101-names',
    searchAliases: ['Sad-o-yak Nam', 'Ekso ek naam'],
    rojIndexes: [1, 8, 15, 23],
    loadPassages: () => HUNDRED_AND_ONE_NAMES,
  },
  {
    id: 'airyema-ishyo',
    searchAliases: ['A Airyema Ishyo', 'Airyaman', 'Wedding'],
    rojIndexes: [3],
    loadPassages: () => AIRYEMA_ISHYO,
  },
  {
    id: 'din-no-kalmo',
    searchAliases: ['Kalma', 'Navjote', 'Deen no Kalmo'],
    rojIndexes: [24],
    loadPassages: () => DIN_NO_KALMO,
  },
  {
    id: 'doa-tandorosti',
    searchAliases: ['Tandarosti', 'Tandurasti', 'Health', 'Blessing', 'Dua Tandarosti'],
    loadPassages: () => DOA_TANDOROSTI,
  },
  {
    id: 'nirang-gomez',
    searchAliases: ['Nirang-i Abezar', 'Shekasteh Shekasteh', 'Taro'],
    loadPassages: () => NIRANG_GOMEZ,
  },
  { id: 'nirang-bath', searchAliases: ['Nahvani Baj', 'Bathing'], loadPassages: () => NIRANG_BATH },
  { id: 'nirang-hair', searchAliases: ['Haircut'], gahIds: DAYTIME_GAH_IDS, loadPassages: () => NIRANG_HAIR },
  {
    id: 'nirang-nails',
    searchAliases: ['Nakh ni Baj', 'Paring nails'],
    gahIds: DAYTIME_GAH_IDS,
    loadPassages: () => NIRANG_NAILS,
  },
  { id: 'baj-meals', searchAliases: ['Itha at yazamaide', 'Food'], loadPassages: () => BAJ_MEALS },
  {
    id: 'cherag-no-namaskar',
    searchAliases: ['Divo', 'Diva no Namaskar', 'Lamp', 'Light'],
    rojIndexes: [9],
    loadPassages: () => CHERAG_NO_NAMASKAR,
  },
  {
    id: 'namaskar-water',
    searchAliases: ['Avan no Namaskar', 'Well', 'River', 'Sea'],
    rojIndexes: [10],
    loadPassages: () => NAMASKAR_WATER,
  },
  {
    id: 'namaskar-plants',
    searchAliases: ['Namaskar', 'Trees'],
    rojIndexes: [7],
    loadPassages: () => NAMASKAR_PLANTS,
  },
  {
    id: 'namaskar-mountains',
    searchAliases: ['Pahad no Namaskar'],
    rojIndexes: [28],
    loadPassages: () => NAMASKAR_MOUNTAINS,
  },
  {
    id: 'namaskar-dokhma',
    searchAliases: ['Dakhma', 'Tower of Silence', 'Doongerwadi'],
    loadPassages: () => NAMASKAR_DOKHMA,
  },
  {
    id: 'namaskar-muktad',
    searchAliases: ['Fravashi', 'Farvardegan'],
    gathaIndexes: [1, 2, 3, 4, 5],
    loadPassages: () => NAMASKAR_MUKTAD,
  },
  {
    id: 'framraot-ha',
    searchAliases: ['Framarot no Ha', 'Fra Mraot', 'Yasna 20'],
    loadPassages: () => FRAMRAOT_HA,
  },
  { id: 'siroza-01', searchAliases: SIROZA_ALIASES, rojIndexes: [1], loadPassages: () => SIROZA_01 },
  { id: 'siroza-02', searchAliases: SIROZA_ALIASES, rojIndexes: [2], loadPassages: () => SIROZA_02 },
  { id: 'siroza-03', searchAliases: SIROZA_ALIASES, rojIndexes: [3], loadPassages: () => SIROZA_03 },
  { id: 'siroza-04', searchAliases: SIROZA_ALIASES, rojIndexes: [4], loadPassages: () => SIROZA_04 },
  { id: 'siroza-05', searchAliases: SIROZA_ALIASES, rojIndexes: [5], loadPassages: () => SIROZA_05 },
  { id: 'siroza-06', searchAliases: SIROZA_ALIASES, rojIndexes: [6], loadPassages: () => SIROZA_06 },
  { id: 'siroza-07', searchAliases: SIROZA_ALIASES, rojIndexes: [7], loadPassages: () => SIROZA_07 },
  { id: 'siroza-08', searchAliases: SIROZA_ALIASES, rojIndexes: [8], loadPassages: () => SIROZA_08 },
  { id: 'siroza-09', searchAliases: SIROZA_ALIASES, rojIndexes: [9], loadPassages: () => SIROZA_09 },
  { id: 'siroza-10', searchAliases: SIROZA_ALIASES, rojIndexes: [10], loadPassages: () => SIROZA_10 },
  { id: 'siroza-11', searchAliases: SIROZA_ALIASES, rojIndexes: [11], loadPassages: () => SIROZA_11 },
  { id: 'siroza-12', searchAliases: SIROZA_ALIASES, rojIndexes: [12], loadPassages: () => SIROZA_12 },
  { id: 'siroza-13', searchAliases: SIROZA_ALIASES, rojIndexes: [13], loadPassages: () => SIROZA_13 },
  { id: 'siroza-14', searchAliases: SIROZA_ALIASES, rojIndexes: [14], loadPassages: () => SIROZA_14 },
  { id: 'siroza-15', searchAliases: SIROZA_ALIASES, rojIndexes: [15], loadPassages: () => SIROZA_15 },
  { id: 'siroza-16', searchAliases: SIROZA_ALIASES, rojIndexes: [16], loadPassages: () => SIROZA_16 },
  { id: 'siroza-17', searchAliases: SIROZA_ALIASES, rojIndexes: [17], loadPassages: () => SIROZA_17 },
  { id: 'siroza-18', searchAliases: SIROZA_ALIASES, rojIndexes: [18], loadPassages: () => SIROZA_18 },
  { id: 'siroza-19', searchAliases: SIROZA_ALIASES, rojIndexes: [19], loadPassages: () => SIROZA_19 },
  { id: 'siroza-20', searchAliases: SIROZA_ALIASES, rojIndexes: [20], loadPassages: () => SIROZA_20 },
  { id: 'siroza-21', searchAliases: SIROZA_ALIASES, rojIndexes: [21], loadPassages: () => SIROZA_21 },
  { id: 'siroza-22', searchAliases: SIROZA_ALIASES, rojIndexes: [22], loadPassages: () => SIROZA_22 },
  { id: 'siroza-23', searchAliases: SIROZA_ALIASES, rojIndexes: [23], loadPassages: () => SIROZA_23 },
  { id: 'siroza-24', searchAliases: SIROZA_ALIASES, rojIndexes: [24], loadPassages: () => SIROZA_24 },
  { id: 'siroza-25', searchAliases: SIROZA_ALIASES, rojIndexes: [25], loadPassages: () => SIROZA_25 },
  { id: 'siroza-26', searchAliases: SIROZA_ALIASES, rojIndexes: [26], loadPassages: () => SIROZA_26 },
  { id: 'siroza-27', searchAliases: SIROZA_ALIASES, rojIndexes: [27], loadPassages: () => SIROZA_27 },
  { id: 'siroza-28', searchAliases: SIROZA_ALIASES, rojIndexes: [28], loadPassages: () => SIROZA_28 },
  { id: 'siroza-29', searchAliases: SIROZA_ALIASES, rojIndexes: [29], loadPassages: () => SIROZA_29 },
  { id: 'siroza-30', searchAliases: SIROZA_ALIASES, rojIndexes: [30], loadPassages: () => SIROZA_30 },
] as const satisfies (PrayerFacts & { id: string; loadPassages(): Passage[] })[];
