import { decode } from 'html-entities';
import type { Announcement, MosqueDetails } from '../../contract/mosque';

function isActive({ startsAt, endsAt }: Announcement, now: number): boolean {
  return (
    Date.parse(startsAt) <= now && (endsAt === null || now < Date.parse(endsAt))
  );
}

/** The announcements whose window contains `now`. Entities are decoded, and markup stays text. */
export function listActiveAnnouncements(
  details: MosqueDetails,
  now: number,
): Announcement[] {
  return details.announcements
    .filter(announcement => isActive(announcement, now))
    .map(announcement => ({
      ...announcement,
      // The strict scope requires the semicolon, so "?year=2027&copy=1" is unchanged.
      text: decode(announcement.text, { scope: 'strict' }).trim(),
    }))
    .filter(announcement => announcement.text !== '');
}
