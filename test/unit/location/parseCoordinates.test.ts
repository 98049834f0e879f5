import { formatCoordinates } from '../../../src/location/coordinates';
import {
  parseCoordinate,
  parseCoordinatePair,
} from '../../../src/location/parseCoordinates';

describe('parseCoordinate', () => {
  test.each([
    ['52.4814', 'latitude', 52.4814],
    [' +52,4814 ', 'latitude', 52.4814],
    ['52.', 'latitude', 52],
    ['-.5', 'longitude', -0.5],
    ['−1.8998', 'longitude', -1.8998],
    ['– 1.8998', 'longitude', -1.8998],
    ['33.87 S', 'latitude', -33.87],
    ['s33.87', 'latitude', -33.87],
    ['1.8998° W', 'longitude', -1.8998],
    ['-1.8998 W', 'longitude', -1.8998],
    ['1.9 west', 'longitude', -1.9],
    ['6,2° LS', 'latitude', -6.2],
    ['52°30′N', 'latitude', 52.5],
    ['52 30.6', 'latitude', 52.51],
    ['52° 30\' 36" N', 'latitude', 52.51],
    ['52°30’36”N', 'latitude', 52.51],
    ['-0° 30′', 'longitude', -0.5],
    ['٢١٫٤٢٢٥', 'latitude', 21.4225],
    ['۳۵.۷', 'latitude', 35.7],
    ['\u200F٧،٦ غربًا', 'longitude', -7.6],
    ['-90', 'latitude', -90],
    ['180', 'longitude', 180],
  ])('reads "%s" as %s %d', (text, axis, expected) => {
    expect(parseCoordinate(text, axis).degrees).toBeCloseTo(expected, 9);
  });

  test.each(['0', '-0', '0,0', '0 W'])('reads "%s" as zero', text => {
    expect(parseCoordinate(text, 'longitude')).toEqual({ degrees: 0 });
  });

  test.each([
    [' ', 'latitude', 'EMPTY'],
    ['-', 'latitude', 'UNREADABLE'],
    ['north', 'latitude', 'UNREADABLE'],
    ['52.4.8', 'latitude', 'UNREADABLE'],
    ['1e1', 'latitude', 'UNREADABLE'],
    ['52.5 30', 'latitude', 'UNREADABLE'],
    ['52° 60′', 'latitude', 'UNREADABLE'],
    ['N 52 S', 'latitude', 'UNREADABLE'],
    ['13.4 O', 'longitude', 'UNREADABLE'],
    ['90.01', 'latitude', 'OUT_OF_RANGE'],
    ['-181', 'longitude', 'OUT_OF_RANGE'],
    ['1.9 W', 'latitude', 'WRONG_AXIS'],
  ])('rejects "%s" as a %s with %s', (text, axis, error) => {
    expect(parseCoordinate(text, axis)).toEqual({ error });
  });

  test('rejects text over the length limit', () => {
    expect(parseCoordinate(`1.${'0'.repeat(1e6)}`, 'latitude')).toEqual({
      error: 'UNREADABLE',
    });
  });
});

describe('parseCoordinatePair', () => {
  test.each([
    '52.5, -1.75',
    '52.5,-1.75',
    '52.5\t-1.75\n',
    '(52.5, -1.75)',
    '52,5, -1,75',
    '52,5; -1,75',
    '52,5 -1,75',
    '52.5° N, 1.75° W',
    'N 52.5 W 1.75',
    '1.75 W, 52.5 N',
    '52°30\'00.0"N 1°45\'00.0"W',
    '52° 30′ 0″ N, 1° 45′ 0″ W',
    '٥٢٫٥، -١٫٧٥',
    formatCoordinates({ latitude: 52.5, longitude: -1.75 }, 4),
  ])('reads %j', text => {
    expect(parseCoordinatePair(text)).toEqual({
      latitude: 52.5,
      longitude: -1.75,
    });
  });

  test.each(['52,48', '52 29', '52° 29′ N', '52,5 W'])(
    'does not split the single coordinate "%s"',
    text => {
      expect(parseCoordinatePair(text)).toBeNull();
    },
  );

  test.each(['52,48,1', '52 29 1 54'])('rejects the ambiguous "%s"', text => {
    expect(parseCoordinatePair(text)).toBeNull();
  });

  test('does not swap a pair whose latitude is out of range', () => {
    expect(parseCoordinatePair('106.8, -6.2')).toBeNull();
  });
});
