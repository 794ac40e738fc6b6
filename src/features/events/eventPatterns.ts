// Shared by the event schema and the light check of a stored event, which runs at launch without the schema.
export const EVENT_ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
export const EVENT_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
