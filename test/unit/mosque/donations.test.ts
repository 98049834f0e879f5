import { listDonationLinks } from '../../../src/mosque/donations';
import { createMosqueDetails } from '../../support/mosqueDetails';

const ZAKAT = {
  title: 'Zakat',
  description: null,
  url: 'https://give.example/zakat',
};

const listHosts = donateUrl =>
  listDonationLinks(createMosqueDetails({ donateUrl })).map(link => link.host);
const listTitles = donateUrl =>
  listDonationLinks(
    createMosqueDetails({ donateUrl, donationOptions: [ZAKAT] }),
  ).map(link => link.title);

test('lists the general page before the options', () => {
  expect(listTitles('https://give.example')).toEqual([null, 'Zakat']);
});

test('lists a page once when an option repeats the general URL', () => {
  expect(listTitles(ZAKAT.url)).toEqual(['Zakat']);
});

test.each([
  'https://give.example',
  'HTTPS://Give.Example/Roof',
  'https://give.example:8443/roof',
  'https://give.example/?contact=office@other.example',
  'https://give.example#@other.example',
  'https://give.example/تبرع',
])('shows the host that a browser opens for %s', url => {
  expect(listHosts(url)).toEqual([new URL(url).hostname]);
});

test.each([
  'http://give.example',
  'intent://give.example',
  'tel:+440000000000',
  'give.example',
  'https://',
  'https://good.example@evil.example',
  'https://good.example:443@evil.example',
  'https://good.example\\@evil.example',
  'https://good.example\n.evil.example',
  'https://g\u043Eod.example',
])('leaves out %j', url => {
  expect(listHosts(url)).toEqual([]);
});
