import { describe, expect, it } from 'vitest';
import { mailOf } from '../../testing/mail';
import { presentMail, readMail } from './readMail';

const RE = { Subject: 'Re: My fern' };
const WROTE = 'On Mon, 4 Jan 2027 at 09:12, Shop <help@shop.example> wrote:';
const OUTLOOK =
  'From: Shop <help@shop.example>\nSent: 4 January 2027 09:12\nTo: Ines\nSubject: Re: My fern\n';

const shown = async (body: string, headers = RE, earlier?: string[]) =>
  presentMail(await readMail(mailOf(body, headers)), earlier);

describe('the new text of a mail', () => {
  it.each([
    ['under an attribution', `Yes\n\n${WROTE}\n> Is it dry?\n>\n> Ada`],
    [
      'under a wrapped one',
      'Yes\nOn Mon, 4 Jan 2027 at 09:12, Shop <\nhelp@shop.example> wrote:\n\n> Is it dry?',
    ],
    ['under a German one', 'Yes\n\nAm 04.01.2027 um 09:12 schrieb Shop:\n> Is it dry?'],
    ['under a Japanese one', 'Yes\n\n2027年1月4日(月) 9:12 Shop <help@shop.example>:\n> Is it dry?'],
    ['above the answer', `${WROTE}\n> Is it dry?\n\nYes`],
    ['with no attribution', 'Yes\n\n> Is it dry?'],
    ['copied by Outlook', `Yes\n\n________________________________\n${OUTLOOK}\nIs it dry?`],
  ])('leaves out a quotation %s, and keeps the original', async (_where, text) => {
    expect(await shown(text)).toEqual({ body: 'Yes', original: text });
  });

  it('keeps every answer written between quoted lines, with its question', async () => {
    const answered = `Hi\n\n${WROTE}\n> Is it dry?\nYes\n> In the sun?\n\nOnly mornings`;
    expect((await shown(`${answered}\n\n> Ada`)).body).toBe(answered);
    expect((await shown(answered)).body).toBe(answered);
  });

  it('keeps answers typed into Outlook’s copy', async () => {
    const earlier = ['Is it dry? Does it stand\nin the sun?'];
    const untouched = `Thanks\n\n${OUTLOOK}\nIs it dry?\nDoes it stand in the sun?`;
    const answered = untouched.replace('dry?', 'dry? It is');

    expect((await shown(untouched, RE, earlier)).body).toBe('Thanks');
    expect((await shown(answered, RE, earlier)).body).toBe(answered);
    expect((await shown(answered.replace('Thanks', 'See below'))).body).toContain('It is');
  });

  it.each([
    ['a P.S. under a signature', 'Thanks\n\nBest regards\n-- \nInes\nP.S. Send it to my office', RE],
    ['a quotation that is introduced', 'The page says:\n> Payment failed', RE],
    ['a quotation in a first mail', 'Look\n> Payment failed', {}],
    ['a mail that is only a quotation', `${WROTE}\n> Is it dry?`, RE],
    ['a forwarded mail', `Look\n\n${OUTLOOK}\nYour parcel is lost`, { Subject: 'FW: Parcel' }],
    ['a list that resembles headers', 'Gift card please\nFrom: Ines\nTo: Rui\nText: Happy birthday', {}],
  ])('hides nothing of %s', async (_what, text, headers) => {
    expect(await shown(text, headers)).toEqual({ body: text, original: null });
  });

  it('keeps a dated sentence that stands right above an attribution', async () => {
    const own = 'Friday at 10:30 suits me';
    expect((await shown(`${own}\nShop <help@shop.example> wrote:\n> When?`)).body).toBe(own);
  });

  it('is cut to a message’s length, with the rest in the original', async () => {
    const { body, original } = await shown('🌿'.repeat(30_000));
    expect([body.length <= 20_000, body.isWellFormed(), original?.length]).toEqual([true, true, 60_000]);
  });
});

describe('reading a mail', () => {
  it('turns HTML into text, without scripts, images or the quotation', async () => {
    const long = 'word '.repeat(40).trim();
    const html = `<style>p{}</style><script>x()</script><p>${long} &lt;b&gt;</p><img src="http://x.example/t.gif">
      <table><tr><td>Fern</td><td>2</td></tr></table><a href="https://x.example">Photo</a>
      <div>On 4 Jan 2027, Shop wrote:</div><blockquote>Is it dry?</blockquote>`;
    const { body } = await shown(html, { 'Content-Type': 'text/html' });
    expect(body).toBe(`${long} <b>\n\nFern 2 \n\nPhoto (https://x.example)`);
  });

  it('keeps a file under its name, also when there is no text', async () => {
    const headers = {
      'Content-Type': 'application/pdf',
      'Content-Disposition': "attachment; filename*=utf-8''fatura%20n%C2%BA1.pdf",
    };
    expect(await readMail(mailOf('%PDF', headers))).toMatchObject({
      text: '',
      files: [{ name: 'fatura nº1.pdf' }],
    });
  });

  it.each([
    [{ 'Auto-Submitted': 'auto-replied' }, true],
    [{ Precedence: 'bulk' }, true],
    [{ 'X-Autoreply': 'yes' }, true],
    [{ 'Return-Path': '<>' }, true],
    [{ From: 'MAILER-DAEMON@mx.example' }, true],
    [{ 'Auto-Submitted': 'no' }, false],
    [{ Subject: 'Undelivered parcel' }, false],
  ])('finds %o automatic: %s', async (headers, isAutomatic) => {
    expect(await readMail(mailOf('Away', headers))).toMatchObject({ isAutomatic });
  });

  it.each([
    ['a missing boundary', mailOf('lost', { 'Content-Type': 'multipart/mixed; boundary=b' })],
    ['too many parts', mailOf('--b\n\nx\n'.repeat(2000), { 'Content-Type': 'multipart/mixed; boundary=b' })],
  ])('shows a mail with %s as unreadable, under its sender', async (_fault, source) => {
    expect(await readMail(source)).toMatchObject({
      from: { address: 'ines@customer.example' },
      text: '[This mail could not be read. Open it in the mailbox.]',
    });
  });

  it('finds the sender behind an unquoted comma', async () => {
    const { from } = await readMail(mailOf('Hi', { From: 'Duarte, Ines <ines@customer.example>' }));
    expect(from?.address).toBe('ines@customer.example');
  });

  it('drops the characters that a database cannot hold', async () => {
    const mail = await readMail(
      mailOf('a\0b', { Subject: '=?utf-8?q?c=00d?=', From: '=?utf-8?q?e=00f?= <e@f.example>' }),
    );
    expect(JSON.stringify([mail.text, mail.subject, mail.from?.name])).toMatch(/^\["ab","c ?d","e ?f"\]$/);
  });

  it('gets through endless nesting', async () => {
    const { text } = await readMail(mailOf(`Hi${'<div>'.repeat(500_000)}`, { 'Content-Type': 'text/html' }));
    expect(text).toMatch(/^Hi[^]*only in the mailbox/);
  });
});
