/**
 * The SVG path of the moon's lit part, centred on the origin: the bright limb and then
 * the terminator. A waxing moon is lit on the right in the north, and on the left in the south.
 */
export function getMoonPath(
  elongationDeg: number,
  latitude: number,
  radius: number,
): string {
  const cosine = Math.cos((elongationDeg * Math.PI) / 180);
  const isWaxing = elongationDeg < 180;
  const isLitOnRight = latitude < 0 ? !isWaxing : isWaxing;
  const isCrescent = cosine > 0;
  const limbSweep = isLitOnRight ? 1 : 0;
  const terminatorSweep = isLitOnRight === isCrescent ? 0 : 1;
  const terminatorRadius = Math.round(Math.abs(cosine) * radius);
  return [
    `M 0 ${-radius}`,
    `A ${radius} ${radius} 0 0 ${limbSweep} 0 ${radius}`,
    `A ${terminatorRadius} ${radius} 0 0 ${terminatorSweep} 0 ${-radius}`,
  ].join(' ');
}
