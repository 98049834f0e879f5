// Colours are "#RRGGBB" strings.

function parseChannels(color: string): [number, number, number] {
  const parseChannel = (offset: number) =>
    parseInt(color.slice(offset, offset + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

/** `fraction` 0 gives `from`, and 1 gives `to`. */
export function mixColors(from: string, to: string, fraction: number): string {
  const toChannels = parseChannels(to);
  const hexChannels = parseChannels(from).map((channel, index) =>
    Math.round(channel + ((toChannels[index] ?? 0) - channel) * fraction)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${hexChannels.join('').toUpperCase()}`;
}

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getLuminance(color: string): number {
  const [red, green, blue] = parseChannels(color);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** The WCAG 2 contrast ratio, from 1 to 21. */
export function getContrastRatio(first: string, second: string): number {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}
