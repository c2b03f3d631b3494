import { describe, expect, it } from 'vitest';
import { fillSavedReply } from './savedReply';

describe('fillSavedReply', () => {
  const body = 'Hi {customer_name}! Bye, {customer_name}.';

  it('puts the name in each place, exactly as it is written', () => {
    expect(fillSavedReply(body, 'A$&B')).toBe('Hi A$&B! Bye, A$&B.');
    expect(fillSavedReply('{customer_name}!', '{customer_name}')).toBe('{customer_name}!');
  });

  it('puts nothing for a customer with no name', () => {
    expect(fillSavedReply(body, null)).toBe('Hi ! Bye, .');
  });
});
