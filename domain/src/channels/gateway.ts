import type { InferType } from 'yup';
import { MAX_ATTACHMENTS, MAX_FILE_BYTES, MAX_MESSAGE_LENGTH } from '../inbox/limits';
import { form, listOf, optionalText, rawText, requiredText, text } from '../inputs';

export const gatewayInput = form({
  /** Where replies are posted. */
  url: requiredText('Gateway address', 2000).matches(/^https?:\/\/[^\s/]\S*$/i, {
    message: 'Gateway address must look like https://gateway.example.com/replies',
    excludeEmptyString: true,
  }),
});
export type GatewaySettings = InferType<typeof gatewayInput>;

const gatewayFile = form({
  name: requiredText('File name', 255),
  mimeType: optionalText('File type', 255),
  /** Base64. */
  data: rawText('File data', Math.ceil(MAX_FILE_BYTES / 3) * 4)
    .defined('File data is required')
    .matches(/^[A-Za-z0-9+/]*={0,2}$/, 'File data must be base64'),
});

/** What a gateway posts for each message from a customer. */
export const gatewayMessage = form({
  id: requiredText('id', 200),
  from: form({ id: requiredText('from.id', 200), name: optionalText('from.name', 120) }).required(),
  text: text('text', MAX_MESSAGE_LENGTH),
  attachments: listOf('attachments', gatewayFile.required(), MAX_ATTACHMENTS),
}).test('content', 'A message needs text or attachments', (message) =>
  Boolean(message?.text || message?.attachments?.length),
);
export type GatewayMessage = InferType<typeof gatewayMessage>;
