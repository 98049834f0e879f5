import alerts from './alerts.json';
import calendar from './calendar.json';
import clock from './clock.json';
import common from './common.json';
import events from './events.json';
import location from './location.json';
import mosque from './mosque.json';
import onboarding from './onboarding.json';
import settings from './settings.json';
import timetable from './timetable.json';

export default {
  alerts,
  calendar,
  clock,
  common,
  events,
  location,
  mosque,
  onboarding,
  settings,
  timetable,
};
