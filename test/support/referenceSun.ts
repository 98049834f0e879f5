// The sun according to astronomy-engine, an independent and more precise ephemeris.
import {
  Body,
  Equator,
  Observer,
  SearchAltitude,
  SearchHourAngle,
} from 'astronomy-engine';

const HORIZON_DEGREES = -50 / 60;
/** The stated accuracy of the solar coordinates in chapter 25 of Meeus. */
const EPHEMERIS_TOLERANCE_DEGREES = 0.01;

export function createReferenceSun({ latitude, longitude }) {
  const observer = new Observer(latitude, longitude, 0);
  /** Searches the twelve hours from `start`, and returns null if the sun does not cross `altitude`. */
  const findCrossing = (direction, start, altitude) =>
    SearchAltitude(
      Body.Sun,
      observer,
      direction,
      new Date(start),
      0.5,
      altitude,
    )?.date.getTime() ?? null;
  return {
    findRising: (start, altitude = HORIZON_DEGREES) =>
      findCrossing(1, start, altitude),
    findSetting: (start, altitude = HORIZON_DEGREES) =>
      findCrossing(-1, start, altitude),
    findEarliestSunset: start =>
      findCrossing(-1, start, HORIZON_DEGREES + EPHEMERIS_TOLERANCE_DEGREES),
    findTransit: start =>
      SearchHourAngle(
        Body.Sun,
        observer,
        0,
        new Date(start),
      ).time.date.getTime(),
    getDeclination: instant =>
      Equator(Body.Sun, new Date(instant), observer, true, true).dec,
  };
}
