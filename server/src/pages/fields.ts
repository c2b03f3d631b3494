import { MIN_PASSWORD_LENGTH, PASSWORD_HINT } from '@support/domain';
import type { FieldView } from './view';

/** The fields that more than one page has. */
export const fields = {
  name: { name: 'name', label: 'Your name', attributes: { autocomplete: 'name' } },
  // Not `type="email"`, under which browsers refuse or rewrite addresses in other scripts.
  email: {
    name: 'email',
    label: 'E-mail',
    attributes: { inputmode: 'email', autocomplete: 'username', autocapitalize: 'none', spellcheck: 'false' },
  },
  password: {
    name: 'password',
    label: 'Password',
    attributes: { type: 'password', autocomplete: 'current-password' },
  },
  newPassword: {
    name: 'password',
    label: 'Password',
    hint: PASSWORD_HINT,
    attributes: { type: 'password', autocomplete: 'new-password', minlength: String(MIN_PASSWORD_LENGTH) },
  },
} satisfies Record<string, FieldView>;
