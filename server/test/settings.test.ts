import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readSettings } from '../src/settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://hodie@localhost/hodie',
  SMTP_URL: 'smtps://user:password@mail.hodie.test',
  MAIL_FROM: 'Hodie <codes@hodie.test>',
  MODEL_URL: 'http://localhost:8080/v1',
  MODEL_NAME: 'stoa',
  CODE_SECRET: 's'.repeat(32),
};

const MALFORMED = {
  DATABASE_URL: 'mysql://localhost/hodie',
  SMTP_URL: 'mail.hodie.test:25',
  MAIL_FROM: 'Hodie',
  MODEL_URL: 'http://localhost:8080',
  MODEL_API_KEY: 'two\nlines',
  CODE_SECRET: 's'.repeat(31),
  PORT: '65536',
  TRUST_PROXY: 'true',
  WEB_ORIGINS: 'https://hodie.test/app',
  CONTENT_DIR: __filename,
};

describe('settings', () => {
  it('trust no proxy and allow no origin unless named', () => {
    const settings = readSettings({ ...REQUIRED, TRUST_PROXY: '', WEB_ORIGINS: '' });
    assert.deepEqual(settings, { ...REQUIRED, PORT: 8787, WEB_ORIGINS: [] });
  });

  it('take proxies as a count or as a list', () => {
    assert.equal(readSettings({ ...REQUIRED, TRUST_PROXY: '2' }).TRUST_PROXY, 2);
    const list = 'loopback, 192.0.2.0/24';
    assert.equal(readSettings({ ...REQUIRED, TRUST_PROXY: list }).TRUST_PROXY, list);
  });

  it('name one that is missing', () => {
    for (const name of Object.keys(REQUIRED)) {
      const message = `${name} is not set.`;
      assert.throws(() => readSettings({ ...REQUIRED, [name]: undefined }), { message });
    }
  });

  it('name one that is malformed, in one line and without its value', () => {
    for (const [name, value] of Object.entries(MALFORMED)) {
      assert.throws(
        () => readSettings({ ...REQUIRED, [name]: value }),
        ({ message }: Error) =>
          new RegExp(`^${name} must be .+$`).test(message) && !message.includes(value),
      );
    }
  });
});
