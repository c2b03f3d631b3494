import type { InferType } from 'yup';
import { emailAddress, form, optionalText, rawText, requiredText, wholeNumber } from '../inputs';

/** The ports that speak TLS from the first byte. Any other is upgraded with STARTTLS. */
export const IMAPS_PORT = 993;
export const SMTPS_PORT = 465;

const host = (label: string, example: string) =>
  requiredText(label, 253)
    .transform((value: unknown) =>
      typeof value === 'string' ? value.normalize('NFKC').toLowerCase() : value,
    )
    .matches(/^([\p{L}\p{N}_.-]+|[\da-f]*:[\da-f]*:[\da-f:.]*)$/u, {
      message: `${label} must be a name such as ${example}, with no port`,
      excludeEmptyString: true,
    });

const ADDRESS_NEEDED = 'E-mail address is required';
const PASSWORD_NEEDED = 'Password is required';

export const mailboxInput = form({
  address: emailAddress('E-mail address').defined(ADDRESS_NEEDED).nonNullable(ADDRESS_NEEDED),
  /** When it is not the address. */
  username: optionalText('User name', 254),
  password: rawText('Password', 1000).defined(PASSWORD_NEEDED).min(1, PASSWORD_NEEDED),
  imapHost: host('IMAP server', 'imap.example.com'),
  imapPort: wholeNumber('IMAP port', 1, 65_535),
  smtpHost: host('SMTP server', 'smtp.example.com'),
  smtpPort: wholeNumber('SMTP port', 1, 65_535),
});
export type MailboxInput = InferType<typeof mailboxInput>;

export interface MailboxSettings {
  address: string;
  username: string | null;
  imapHost: string;
  imapPort: number;
  smtpHost: string;
  smtpPort: number;
}
