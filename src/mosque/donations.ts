import type { MosqueDetails } from '../../contract/mosque';

// React Native's URL class reads the host of "https://a.example/?to=x@b.example" as
// "b.example". This pattern admits only an authority that every browser reads the same
// way: an ASCII host and an optional port, without credentials or backslashes.
const HTTPS_URL_PATTERN =
  /^https:\/\/([a-z\d-]+(?:\.[a-z\d-]+)+)(?::\d+)?(?:[/?#].*)?$/i;

export interface DonationLink {
  /** Null for the mosque's general `donateUrl`. */
  title: string | null;
  description: string | null;
  url: string;
  host: string;
}

/** The mosque's https donation pages, starting with the general one unless an option repeats it. */
export function listDonationLinks({
  donateUrl,
  donationOptions,
}: MosqueDetails): DonationLink[] {
  const generalOptions =
    donateUrl && donationOptions.every(option => option.url !== donateUrl)
      ? [{ title: null, description: null, url: donateUrl }]
      : [];
  return [...generalOptions, ...donationOptions].flatMap(option => {
    const host = HTTPS_URL_PATTERN.exec(option.url)?.[1];
    return host ? [{ ...option, host: host.toLowerCase() }] : [];
  });
}
