export const NAME_TITLES = ['behdin', 'ervad', 'osta', 'osti', 'dastur', 'khurd'] as const;
export type NameTitle = (typeof NAME_TITLES)[number];

export const NAME_GROUPS = ['departed', 'living'] as const;
export type NameGroup = (typeof NAME_GROUPS)[number];

export type TitledName = { title: NameTitle; name: string };

/** One person in the list of names that a priest recites. */
export type NaamgrahanEntry = TitledName & {
  id: string;
  isLiving: boolean;
  /** The father or husband, who is recited only with a departed person. Null when he is not known. */
  relative: TitledName | null;
  /** The remembrance that added this person. */
  eventId: string | null;
};
