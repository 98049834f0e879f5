/** Renders every launcher, notification and store icon from assets/brand/icon.svg. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const SOURCE_PATH = 'assets/brand/icon.svg';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const PLAY_STORE_IMAGES = 'fastlane/metadata/android/en-US/images';
const IOS_ICON_PATH =
  'ios/Manazil/Images.xcassets/AppIcon.appiconset/AppIcon.png';

const DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// Side lengths of centred squares, in the units of the SVG's viewBox.
const CANVAS_UNITS = 108;
const LAUNCHER_UNITS = 72;
const MARK_UNITS = 56;

const PIXELS_PER_UNIT = 20;
const DEFAULT_SVG_DENSITY = 72;

function renderIcon(
  sizePx: number,
  cropUnits: number,
  hiddenLayer?: 'background' | 'mark',
): Sharp {
  const cropPx = cropUnits * PIXELS_PER_UNIT;
  const marginPx = ((CANVAS_UNITS - cropUnits) / 2) * PIXELS_PER_UNIT;
  return sharp(SOURCE_PATH, {
    density: DEFAULT_SVG_DENSITY * PIXELS_PER_UNIT,
    svg: { stylesheet: hiddenLayer && `#${hiddenLayer} { display: none }` },
  })
    .extract({ left: marginPx, top: marginPx, width: cropPx, height: cropPx })
    .resize(sizePx);
}

/** Android 7 applies no mask of its own. */
function renderRoundIcon(sizePx: number): Sharp {
  const mask = `<svg width="${sizePx}" height="${sizePx}"><circle cx="50%" cy="50%" r="48%"/></svg>`;
  return renderIcon(sizePx, LAUNCHER_UNITS).composite([
    { input: Buffer.from(mask), blend: 'dest-in' },
  ]);
}

async function renderFeatureGraphic(): Promise<Sharp> {
  const mark = await renderIcon(320, MARK_UNITS, 'background').toBuffer();
  return renderIcon(1024, LAUNCHER_UNITS, 'mark')
    .resize(1024, 500, { fit: 'fill' })
    .composite([{ input: mark }])
    .removeAlpha();
}

async function writePng(outputPath: string, image: Sharp): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
  console.log(`Wrote ${outputPath}`);
}

async function generateIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(DENSITY_SCALES)) {
    const launcherPath = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
    await writePng(`${launcherPath}.png`, renderRoundIcon(48 * scale));
    await writePng(
      `${launcherPath}_foreground.png`,
      renderIcon(108 * scale, CANVAS_UNITS, 'background'),
    );
    await writePng(
      `${launcherPath}_background.png`,
      renderIcon(108 * scale, CANVAS_UNITS, 'mark'),
    );
    await writePng(
      `${ANDROID_RESOURCES}/drawable-${density}/ic_notification.png`,
      renderIcon(24 * scale, MARK_UNITS, 'background'),
    );
  }
  // The App Store refuses an icon with an alpha channel.
  await writePng(IOS_ICON_PATH, renderIcon(1024, LAUNCHER_UNITS).removeAlpha());
  await writePng(
    `${PLAY_STORE_IMAGES}/icon.png`,
    renderIcon(512, LAUNCHER_UNITS),
  );
  await writePng(
    `${PLAY_STORE_IMAGES}/featureGraphic.png`,
    await renderFeatureGraphic(),
  );
}

void generateIcons();
