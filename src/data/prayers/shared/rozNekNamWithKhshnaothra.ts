import type { Passage } from '../../../types/prayer';
import { KHSHNAOTHRA_TAROIDITE } from './khshnaothraTaroidite';
import { ROZ_NEK_NAM } from './rozNekNam';

export const ROZ_NEK_NAM_WITH_KHSHNAOTHRA: Passage[] = [...ROZ_NEK_NAM, ...KHSHNAOTHRA_TAROIDITE];
