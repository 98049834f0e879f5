import { ISLAMIC_EVENTS } from '../../../src/hijri/islamicEvents';
import { createI18n } from '../../../src/i18n/createI18n';
import { describeEvent } from '../../../src/notifications/eventText';
import { listEventNotifications } from '../../../src/notifications/notificationPlan';
import { LANGUAGE_CODES } from '../../../src/settings/settings';
import { LONDON } from '../../support/households';

const createTranslator = language =>
  createI18n({ language, digitSystem: 'WESTERN' }).t;

it.each([
  ['israMiraj', 'TONIGHT', false, 'Tonight: Isra and Miʿraj'],
  ['israMiraj', 'LAST_NIGHT', false, 'Last night: Isra and Miʿraj'],
  ['laylatAlQadr', 'TONIGHT', false, 'Tonight: Laylat al-Qadr is sought'],
  ['ashura', 'TOMORROW', false, 'Tomorrow: Ashura'],
  ['eidAlFitr', 'TOMORROW', true, 'Eid al-Fitr is expected tomorrow'],
  ['eidAlFitr', 'TODAY', false, 'Today: Eid al-Fitr'],
])('titles %s, %s, expected %p: "%s"', (id, timing, isExpected, title) => {
  const event = ISLAMIC_EVENTS.find(candidate => candidate.id === id);

  expect(
    describeEvent(createTranslator('en'), { event, timing, isExpected }).title,
  ).toBe(title);
});

it.each(LANGUAGE_CODES)(
  'has its own title for each of a year’s notifications in %s',
  language => {
    const notifications = listEventNotifications(
      createTranslator(language),
      '2027-01-12',
      LONDON,
    );

    expect(new Set(notifications.map(({ title }) => title)).size).toBe(20);
    expect(JSON.stringify(notifications)).not.toMatch(/events\.|\{\{/);
  },
);
