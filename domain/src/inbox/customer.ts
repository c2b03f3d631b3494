import type { InferType } from 'yup';
import type { Versioned } from '../contract/collection';
import { endpoint } from '../contract/endpoint';
import { emailAddress, form, optionalText } from '../inputs';

export interface Customer extends Versioned {
  name: string | null;
  email: string | null;
  phone: string | null;
  /** True only when mail came from `email`. An address that someone typed proves nothing. */
  isEmailVerified: boolean;
}

/** What members see in place of a missing name. Never part of anything that a customer reads. */
export function customerLabel({ id, name, email, phone }: Pick<Customer, 'id' | 'name' | 'email' | 'phone'>) {
  return name ?? email ?? phone ?? `Visitor ${id.slice(-4).toUpperCase()}`;
}

export const customerInput = form({
  name: optionalText('Name', 120),
  email: emailAddress(),
  phone: optionalText('Phone', 40),
});
export type CustomerInput = InferType<typeof customerInput>;

export const customerApi = {
  update: endpoint({
    method: 'PATCH',
    path: '/customers/:id',
    access: 'conversations.work',
    summary: "Change a customer's contact details; each of their conversations is announced again",
    body: customerInput,
  }).returns<Customer>(),
};
