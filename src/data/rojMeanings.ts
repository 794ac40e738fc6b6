export type DayMeaning = {
  /** Null for the Fasli leap day. */
  avestanName: string | null;
  /** Null for a Gatha day. */
  yazad: string | null;
  meaning: string;
  significance: string;
  /** The titles of the Yashts, Niyayeshes or Gathas that are recited on this day. */
  customaryPrayers: string[];
};

export const ROJ_MEANINGS: readonly DayMeaning[] = [
  {
    avestanName: 'Ahura Mazda',
    yazad: 'Dadar Hormazd',
    meaning: 'Lord of Wisdom',
    significance:
      'Every Mah opens with the name of Ahura Mazda, the wise Creator of all that is good. It is a favoured day for beginning something new and for visiting the Agiary.',
    customaryPrayers: ['Hormazd Yasht'],
  },
  {
    avestanName: 'Vohu Manah',
    yazad: 'Bahman Ameshaspand',
    meaning: 'Good Mind',
    significance:
      'Bahman is the Good Mind, through which we understand what is right. He watches over animals, so many Parsis eat no meat on this Roj. His invocation also names peace and wisdom.',
    customaryPrayers: ['Haptan Yasht', 'Bahman Yasht (Pazand)'],
  },
  {
    avestanName: 'Asha Vahishta',
    yazad: 'Ardibehesht Ameshaspand',
    meaning: 'Truth and order',
    significance:
      'Ardibehesht is the truth and order on which the world rests. He watches over fire and is prayed to for healing. It is one of the customary days to visit the Agiary.',
    customaryPrayers: ['Ardibehesht Yasht'],
  },
  {
    avestanName: 'Khshathra Vairya',
    yazad: 'Shehrevar Ameshaspand',
    meaning: 'Desirable power',
    significance:
      'Shehrevar is power that is used justly. He watches over metals and the sky, and asks the strong to look after the poor.',
    customaryPrayers: ['Haptan Yasht'],
  },
  {
    avestanName: 'Spenta Armaiti',
    yazad: 'Spendarmad Ameshaspand',
    meaning: 'Devotion',
    significance:
      'Spendarmad is loving devotion. She watches over the earth, which bears everything patiently, and she teaches humility and contentment.',
    customaryPrayers: ['Haptan Yasht'],
  },
  {
    avestanName: 'Haurvatat',
    yazad: 'Khordad Ameshaspand',
    meaning: 'Wholeness, perfection',
    significance:
      'Khordad is wholeness of body and soul. Water and the turning seasons are in Khordad’s care.',
    customaryPrayers: ['Khordad Yasht'],
  },
  {
    avestanName: 'Ameretat',
    yazad: 'Amardad Ameshaspand',
    meaning: 'Immortality',
    significance:
      'Amardad is life that does not end. Plants are in Amardad’s care, and with them our food and our medicine. Khordad and Amardad are often named as a pair.',
    customaryPrayers: ['Haptan Yasht'],
  },
  {
    avestanName: 'Dadvah Ahura Mazda',
    yazad: 'Dadar Hormazd',
    meaning: 'The Creator; the day before Adar',
    significance:
      'Dae means the Creator. Three Roj carry this name, and each is told apart by the Roj that follows it. This one comes before Adar, and opens the second part of the Mah.',
    customaryPrayers: ['Hormazd Yasht'],
  },
  {
    avestanName: 'Atar',
    yazad: 'Adar Yazad',
    meaning: 'Fire',
    significance:
      'Adar is the Yazad of fire, before which Zoroastrians pray. Its light and warmth are the living sign of Ahura Mazda. It is one of the customary days to offer sandalwood at the Agiary.',
    customaryPrayers: ['Atash Niyayesh'],
  },
  {
    avestanName: 'Apo; Aredvi Sura Anahita',
    yazad: 'Avan Ardvisur',
    meaning: 'The waters',
    significance:
      'Avan Ardvisur is the Yazad of the waters. She purifies, nourishes and blesses mothers and children. Many Parsis pray beside a well, a river or the sea on this Roj.',
    customaryPrayers: ['Avan Yasht', 'Avan Ardvisur Niyayesh (daytime only)'],
  },
  {
    avestanName: 'Hvare Khshaeta',
    yazad: 'Khorshed Yazad',
    meaning: 'The sun',
    significance:
      'Khorshed is the shining sun, which drives away darkness and purifies the world each morning. The Khorshed Niyayesh is part of the daily prayers in the daylight Gehs.',
    customaryPrayers: ['Khorshed Yasht', 'Khorshed Niyayesh (daytime only)'],
  },
  {
    avestanName: 'Mah (Maongha)',
    yazad: 'Mohor Yazad',
    meaning: 'The moon',
    significance:
      'Mohor is the moon, which lights the night and helps living things to grow. As a helper of Bahman it protects animals, so many Parsis eat no meat on this Roj.',
    customaryPrayers: ['Mah Yasht', 'Mah Bokhtar Niyayesh'],
  },
  {
    avestanName: 'Tishtrya',
    yazad: 'Teshtar Tir Yazad',
    meaning: 'The star Sirius; rain',
    significance:
      'Teshtar Tir is Sirius, the brightest star of the night. The Tir Yasht tells how he takes the form of a white horse, defeats drought and releases the rain.',
    customaryPrayers: ['Tir Yasht'],
  },
  {
    avestanName: 'Geush Urvan',
    yazad: 'Gosh Yazad',
    meaning: 'Guardian of animals',
    significance:
      'Gosh is the soul of the animal world, whose plea for a protector is heard in the Gathas. Gosh is a helper of Bahman, so many Parsis eat no meat on this Roj.',
    customaryPrayers: ['Gosh Yasht'],
  },
  {
    avestanName: 'Dadvah Ahura Mazda',
    yazad: 'Dadar Hormazd',
    meaning: 'The Creator; the day before Meher',
    significance:
      'This is the second Roj named Dae, the Creator. It comes before Meher and marks the middle of the Mah.',
    customaryPrayers: ['Hormazd Yasht'],
  },
  {
    avestanName: 'Mithra',
    yazad: 'Meher Yazad',
    meaning: 'Light, friendship, promises',
    significance:
      'Meher is the light that comes before the sun, and the witness of every promise. He stands for fair dealing, loyalty and friendship, and is one of the three judges of the soul.',
    customaryPrayers: ['Meher Yasht', 'Meher Niyayesh (daytime only)'],
  },
  {
    avestanName: 'Sraosha',
    yazad: 'Sarosh Yazad',
    meaning: 'Prayer, willing obedience',
    significance:
      'Sarosh is the willing ear for the word of Ahura Mazda, and the Yazad of prayer. He guards the world at night and guides the soul after death. It is one of the customary days to visit the Agiary.',
    customaryPrayers: ['Sarosh Yasht Hadokht', 'Sarosh Yasht Vadi (Aiwisruthrem Geh)'],
  },
  {
    avestanName: 'Rashnu',
    yazad: 'Rashne Yazad',
    meaning: 'Justice',
    significance:
      'Rashne is the Yazad of justice. With Meher and Sarosh he weighs the deeds of every soul, on scales that favour no one.',
    customaryPrayers: ['Rashne Yasht'],
  },
  {
    avestanName: 'Fravashayo',
    yazad: 'The Fravashis',
    meaning: 'Guardian spirits',
    significance:
      'The Fravashis are the guardian spirits of the living, the departed and those yet to be born. On this Roj, families remember their own departed and ask for their blessing.',
    customaryPrayers: ['Farvardin Yasht'],
  },
  {
    avestanName: 'Verethraghna',
    yazad: 'Behram Yazad',
    meaning: 'Victory',
    significance:
      'Behram is the Yazad of victory. People turn to him in difficulty and before a journey, and the highest grade of sacred fire bears his name. It is one of the customary days to visit the Agiary.',
    customaryPrayers: ['Behram Yasht'],
  },
  {
    avestanName: 'Raman',
    yazad: 'Mino Ram',
    meaning: 'Joy and peace',
    significance:
      'Mino Ram brings joy, rest and harmony to the home. Ram is a helper of Bahman, so many Parsis eat no meat on this Roj.',
    customaryPrayers: ['Ram Yasht'],
  },
  {
    avestanName: 'Vata',
    yazad: 'Govad Yazad',
    meaning: 'Wind',
    significance:
      'Govad is the Yazad of the good wind, which carries the clouds, freshens the air and gives breath to every creature.',
    customaryPrayers: ['Ram Yasht (addressed to Vayu)'],
  },
  {
    avestanName: 'Dadvah Ahura Mazda',
    yazad: 'Dadar Hormazd',
    meaning: 'The Creator; the day before Din',
    significance:
      'This is the third Roj named Dae, the Creator. It comes before Din, and opens the last part of the Mah.',
    customaryPrayers: ['Hormazd Yasht'],
  },
  {
    avestanName: 'Daena',
    yazad: 'Din Yazad',
    meaning: 'Religion, conscience',
    significance:
      'Din is the good religion, and also the conscience by which each of us sees right from wrong. She is invoked together with Chista, who is wisdom.',
    customaryPrayers: ['Din Yasht'],
  },
  {
    avestanName: 'Ashi Vanghuhi',
    yazad: 'Mino Ashishvangh',
    meaning: 'Blessings, wealth',
    significance:
      'Ashishvangh brings the blessings that follow a good life: plenty, good fortune and a happy home. She favours wealth that is honestly earned and freely shared.',
    customaryPrayers: ['Ashishvangh Yasht'],
  },
  {
    avestanName: 'Arshtat',
    yazad: 'Ashtad Yazad',
    meaning: 'Rectitude, justice',
    significance:
      'Ashtad is uprightness, which makes the world prosper, and stands beside Rashne in upholding justice. In Mah Aspandarmad, the ten days of Muktad begin on this Roj.',
    customaryPrayers: ['Ashtad Yasht'],
  },
  {
    avestanName: 'Asman',
    yazad: 'Mino Asman',
    meaning: 'Sky',
    significance:
      'Asman is the sky, the first of the creations, which shelters all the others. It is invoked together with the heaven of the righteous.',
    customaryPrayers: [],
  },
  {
    avestanName: 'Zam',
    yazad: 'Zamyad Yazad',
    meaning: 'Earth',
    significance:
      'Zamyad is the generous earth, with its fields and mountains. The Zamyad Yasht names those mountains and tells of the divine glory that rests on the righteous.',
    customaryPrayers: ['Zamyad Yasht'],
  },
  {
    avestanName: 'Manthra Spenta',
    yazad: 'Mino Mareshpand',
    meaning: 'Holy Word',
    significance:
      'Mareshpand is the Holy Word: the sacred verses of the Avesta, which guide, protect and heal.',
    customaryPrayers: [],
  },
  {
    avestanName: 'Anaghra Raocha',
    yazad: 'Mino Aneran',
    meaning: 'Endless light',
    significance:
      'Aneran is the endless light in which Ahura Mazda dwells. The Mah that began with the Creator’s name closes in His light.',
    customaryPrayers: [],
  },
];

export const GATHA_MEANINGS: readonly DayMeaning[] = [
  {
    avestanName: 'Ahunavaiti',
    yazad: null,
    meaning: 'The Gatha of the Ahunavar prayer',
    significance:
      'The five days that close the year are named after the five Gathas, the hymns of Zarathushtra himself. Ahunavad, the first and longest, asks each of us to listen, think clearly and choose between good and evil.',
    customaryPrayers: ['Ahunavad Gatha (Yasna 28-34)'],
  },
  {
    avestanName: 'Ushtavaiti',
    yazad: null,
    meaning: 'The Gatha of happiness',
    significance:
      'The second Gatha takes its name from ushta, happiness. Parsis know its opening verse as the teaching that happiness comes to the one who brings happiness to others.',
    customaryPrayers: ['Ushtavad Gatha (Yasna 43-46)'],
  },
  {
    avestanName: 'Spenta Mainyu',
    yazad: null,
    meaning: 'The Gatha of the bountiful spirit',
    significance:
      'The third Gatha praises Spenta Mainyu, the holy and bountiful spirit of Ahura Mazda, which leads those who think, speak and act well towards wholeness and immortality.',
    customaryPrayers: ['Spentomad Gatha (Yasna 47-50)'],
  },
  {
    avestanName: 'Vohu Khshathra',
    yazad: null,
    meaning: 'The Gatha of the good kingdom',
    significance:
      'The fourth Gatha speaks of good rule: a world governed by truth and the Good Mind, which our own deeds help to bring about.',
    customaryPrayers: ['Vohukshathra Gatha (Yasna 51)'],
  },
  {
    avestanName: 'Vahishtoishti',
    yazad: null,
    meaning: 'The Gatha of the best wish',
    significance:
      'By tradition, the fifth Gatha holds Zarathushtra’s advice at the marriage of his daughter Pouruchista. Its day is Pateti, when Parsis recite the Patet and prepare for the new year.',
    customaryPrayers: ['Vahishtoisht Gatha (Yasna 53)', 'Patet Pashemani'],
  },
  {
    avestanName: null,
    yazad: null,
    meaning: 'The Fasli leap day',
    significance:
      'The Fasli calendar adds this day after the five Gathas in a leap year, on 20 March, so that Navroze stays on 21 March. The Shenshai and Kadmi calendars do not have it.',
    customaryPrayers: [],
  },
];
