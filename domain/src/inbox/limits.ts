// Apart from the inputs, so that the chat widget can read them without bundling yup.
export const MAX_MESSAGE_LENGTH = 20_000;
export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_ATTACHMENTS = 10;
