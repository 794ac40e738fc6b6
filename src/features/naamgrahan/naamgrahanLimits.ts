export const MAX_FIRST_NAME_LENGTH = 80;
