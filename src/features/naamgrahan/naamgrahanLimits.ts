export const MAX_FIRST_NAME_LENGTH = 80;
export const MAX_NAME_COUNT = 300;
