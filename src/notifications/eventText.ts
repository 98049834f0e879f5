import type { TFunction } from 'i18next';
import type { CurrentEvent, IslamicEvent } from '../hijri/islamicEvents';

export interface EventText {
  /** Complete by itself: the Clock's banner shows no body. */
  title: string;
  body: string;
}

export function getEventName(t: TFunction, event: IslamicEvent): string {
  return t(`events.${event.id}.name`);
}

function getTitleKey({ event, timing, isExpected }: CurrentEvent) {
  if (timing === 'TOMORROW' || timing === 'TODAY') {
    return `events.${isExpected ? 'expectedTitles' : 'titles'}.${timing}` as const;
  }
  // Nobody knows which night is Laylat al-Qadr, so its title never states that it is this one.
  return `events.${event.id === 'laylatAlQadr' ? 'soughtTitles' : 'titles'}.${timing}` as const;
}

export function describeEvent(
  t: TFunction,
  currentEvent: CurrentEvent,
): EventText {
  const { event, isExpected } = currentEvent;
  const body = t(`events.${event.id}.body`);
  return {
    title: t(getTitleKey(currentEvent), { name: getEventName(t, event) }),
    body: isExpected ? `${t('events.sightingNote')} ${body}` : body,
  };
}
