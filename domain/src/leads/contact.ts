import type { ChannelType } from '../channels/channel';
import type { Customer } from '../inbox/customer';
import { emailAddress } from '../inputs';

type Contact = Pick<Customer, 'email' | 'phone'>;

const PHONE = /\(?\+?\d[\d\s()./\p{Pd}]{5,36}\d/u;

/** The e-mail address and phone number in a lead's contact, as in "Ines <ines@example.com>, +351 912 345 678". */
export function readContact(contact: string): Contact {
  const words = contact
    .normalize('NFKC')
    .replace(/mailto:|\p{Cf}/giu, '')
    .split(/[\s<>,;"]+/);
  const bare = words.map((word) => word.replace(/^\(|[.)]+$/g, '').toLowerCase());
  const email = bare.find((word) => word && emailAddress().isValidSync(word));
  const rest = words.filter((word) => !word.includes('@')).join(' ');
  return { email: email ?? null, phone: PHONE.exec(rest)?.[0] ?? null };
}

/** In E.164 form. Without its country code a number could be anyone's, so that gives null. */
export function internationalNumber(phone: string): string | null {
  const dialled = phone.normalize('NFKC').replace(/\(0\)|[\s()./\p{Pd}\p{Cf}]/gu, '');
  const digits = /^(?:\+|00)([1-9]\d{6,14})$/.exec(dialled)?.[1];
  return digits ? `+${digits}` : null;
}

/** Where a type of channel could write to a customer first. On the others only the customer can begin. */
export function recipientOn(type: ChannelType, { email, phone }: Contact): string | null {
  if (type === 'email') return email;
  return type === 'whatsapp' && phone ? internationalNumber(phone) : null;
}
