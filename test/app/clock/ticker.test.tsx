import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { seedLinkedMosque } from '../../support/linkedMosque';
import { createRecordedApi } from '../../support/mosqueApi';
import {
  createAnnouncement,
  createMosqueDetails,
} from '../../support/mosqueDetails';
import { pressTestIds, stepClockTo } from '../../support/renderApp';
import { renderClock } from '../../support/renderClock';

const timing = jest.spyOn(Animated, 'timing');

function renderTicker(...announcements) {
  const details = createMosqueDetails({ announcements });
  return renderClock('2027-01-12T10:00Z', {}, services => {
    seedLinkedMosque(services, details);
    services.fetch = createRecordedApi(details).fetch;
  });
}

function layOutTicker(textWidth) {
  timing.mockClear();
  const reportWidth = (testId, width) =>
    fireEvent(screen.getByTestId(testId), 'layout', {
      nativeEvent: { layout: { width, height: 30 } },
    });
  reportWidth('ticker-viewport', 1000);
  reportWidth('ticker-sequence', textWidth);
}

it('is hidden without announcements', async () => {
  await renderTicker();

  expect(screen.queryByTestId('announcement-ticker')).toBeNull();
});

it('decodes entities and shows markup as text', async () => {
  await renderTicker(createAnnouncement('Q&amp;A <b>tonight</b>'));

  expect(screen.getByTestId('announcement-ticker')).toHaveTextContent(
    'Q&A <b>tonight</b>',
  );
});

it("follows an announcement's start and end without a sync", async () => {
  const { services } = await renderTicker(
    createAnnouncement('Open day', {
      startsAt: '2027-01-12T10:02:00Z',
      endsAt: '2027-01-12T10:04:00Z',
    }),
  );
  expect(screen.queryByText('Open day')).toBeNull();

  await stepClockTo(services, '2027-01-12T10:02Z');
  expect(screen.getByText('Open day')).toBeOnTheScreen();
  await stepClockTo(services, '2027-01-12T10:04Z');
  expect(screen.queryByText('Open day')).toBeNull();
});

it('stands still when its text fits', async () => {
  await renderTicker(createAnnouncement('Open day'));
  layOutTicker(900);

  expect(timing).not.toHaveBeenCalled();
});

it('scrolls on the native driver when its text is too long', async () => {
  await renderTicker(createAnnouncement('Open day'));
  layOutTicker(3000);

  expect(timing.mock.calls).toEqual([
    [expect.anything(), expect.objectContaining({ useNativeDriver: true })],
  ]);
});

it('does not restart on an unchanged sync', async () => {
  const { services } = await renderTicker(createAnnouncement('Open day'));
  layOutTicker(3000);
  await stepClockTo(services, '2027-01-12T10:15Z');

  expect(services.fetch).toHaveBeenCalledTimes(2);
  expect(timing).toHaveBeenCalledTimes(1);
});

it('stops while another screen covers the Clock', async () => {
  await renderTicker(createAnnouncement('Open day'));
  layOutTicker(3000);
  const resetValue = jest.spyOn(timing.mock.lastCall[0], 'setValue');
  await pressTestIds('prayer-cell-Asr');

  expect(resetValue).toHaveBeenCalledTimes(1);
  expect(timing).toHaveBeenCalledTimes(1);
});

describe('under reduced motion', () => {
  beforeEach(() => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  });
  afterEach(() => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
  });

  it('pages through the announcements', async () => {
    const { services } = await renderTicker(
      createAnnouncement('Open day'),
      createAnnouncement('Food bank'),
    );
    expect(screen.getByTestId('announcement-ticker')).toHaveTextContent(
      'Open day',
    );

    await stepClockTo(services, '2027-01-12T10:00:10Z');
    expect(screen.getByTestId('announcement-ticker')).toHaveTextContent(
      'Food bank',
    );
  });
});
