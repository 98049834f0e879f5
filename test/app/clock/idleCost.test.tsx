import { SkyGradient } from '../../../src/components/sky/SkyGradient';
import { ProgressRing } from '../../../src/components/ProgressRing';
import { AppText } from '../../../src/components/ui/AppText';
import { SECOND_MS } from '../../../src/time/durations';
import { profileApp } from '../../support/profileApp';

// Each mock renders nothing and counts its renders.
jest.mock('../../../src/components/sky/SkyGradient');
jest.mock('../../../src/components/ProgressRing');
jest.mock('../../../src/components/ui/AppText');

describe.each(['2027-01-12T10:00:00Z', '2027-02-20T22:00:00Z'])(
  'the idle Clock from %s',
  now => {
    it('spends one commit of one text on a second', async () => {
      const measureStep = await profileApp(now);
      await measureStep(SECOND_MS);
      AppText.mockClear();

      expect(await measureStep(SECOND_MS)).toHaveLength(1);
      expect(AppText.mock.calls.map(([props]) => props.children)).toEqual([
        '58',
      ]);
    });

    it('draws the sky and the ring once in a minute', async () => {
      const measureStep = await profileApp(now);
      SkyGradient.mockClear();
      ProgressRing.mockClear();
      for (let second = 0; second < 60; second++) {
        await measureStep(SECOND_MS);
      }

      expect(SkyGradient).toHaveBeenCalledTimes(1);
      expect(ProgressRing).toHaveBeenCalledTimes(1);
    });
  },
);
