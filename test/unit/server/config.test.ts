import { readConfig } from '../../../server/config';

const DATABASE_URL = 'postgres://manazil@database.test/manazil';

test('an empty variable takes its default', () => {
  expect(readConfig({ DATABASE_URL, HOST: '', PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 4000,
  });
});

test('TRUSTED_PROXIES is a list of addresses and ranges', () => {
  expect(
    readConfig({ DATABASE_URL, TRUSTED_PROXIES: '::1, 10.0.0.0/8' })
      .trustedProxies,
  ).toEqual(['::1', '10.0.0.0/8']);
});

test.each([
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'database.test:5432'],
  ['PORT', 'http'],
  ['TRUSTED_PROXIES', 'true'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
])('names %s when it is %j', (name, value) => {
  expect(() => readConfig({ DATABASE_URL, [name]: value })).toThrow(name);
});
