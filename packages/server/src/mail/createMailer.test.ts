import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createTestApp, type TestApp } from '../testing/createTestApp';

const delivered = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, done) =>
    done(null, { user: `${username}:${password}` }),
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('unknown') ? new Error(`No mailbox for ${address}`) : undefined),
  async onData(stream, { user, envelope }, done) {
    delivered.push({ user, to: envelope.rcptTo[0].address, raw: await text(stream) });
    done();
  },
});

const log: string[] = [];
let server: TestApp;
beforeAll(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  server = await createTestApp({
    env: {
      SMTP_URL: `smtp://tea:p%40ss@127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'tea@example.com',
    },
    logStream: { write: (line) => log.push(line) },
  });
});
afterAll(() => Promise.all([server.close(), new Promise((resolve) => smtp.close(resolve))]));

test('a code sent over SMTP signs in', async () => {
  const email = 'mariam@example.com';
  await server.guest.call('POST /auth/email', { email });
  expect(delivered).toMatchObject([{ user: 'tea:p@ss', to: email }]);
  const [headers, body] = delivered[0].raw.split('\r\n\r\n');
  expect(headers).toContain('From: tea@example.com');

  const [code] = Buffer.from(body, 'base64').toString().match(/\d{8}/);
  const session = await server.guest.call('POST /auth/session', { provider: 'email', email, code });
  expect(session.status).toBe(200);
});

test('a mail that fails is reported, and logged without its address', async () => {
  const reply = await server.guest.call('POST /auth/email', { email: 'unknown@example.com' });
  expect(reply).toMatchObject({ status: 503, body: { code: 'mailFailed' } });
  expect(log.join()).toContain('EENVELOPE');
  expect(log.join()).not.toContain('unknown@');
});
