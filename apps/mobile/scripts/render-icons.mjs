// Renders assets/app-icon.svg to the launcher icons and launch logos of both native projects.
import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import sharp from 'sharp';

const APP_DIRECTORY = join(import.meta.dirname, '..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/HikingMapGps/Images.xcassets';

/** Returns the whole canvas of the adaptive icon. */
function renderCanvas(sizePx) {
  return sharp(join(APP_DIRECTORY, 'assets/app-icon.svg')).resize(sizePx);
}

/** Returns the central two thirds of the canvas, which is what a launcher shows. */
function renderSquare(sizePx) {
  const marginPx = sizePx / 4;
  return renderCanvas(sizePx + 2 * marginPx).extract({
    left: marginPx,
    top: marginPx,
    width: sizePx,
    height: sizePx,
  });
}

function renderRoundedSquare(sizePx) {
  const mask = `<svg width="${sizePx}" height="${sizePx}"><rect width="100%" height="100%" rx="22%"/></svg>`;
  return renderSquare(sizePx).composite([{ input: Buffer.from(mask), blend: 'dest-in' }]);
}

const imageByPath = {
  [`${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher.png`]: renderRoundedSquare(192),
  [`${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher_foreground.png`]: renderCanvas(432),
  [`${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_logo.png`]: renderRoundedSquare(448),
  // The App Store rejects an icon that has an alpha channel.
  [`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`]: renderSquare(1024).removeAlpha(),
  [`${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@2x.png`]: renderRoundedSquare(224),
  [`${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@3x.png`]: renderRoundedSquare(336),
};

for (const [relativePath, image] of Object.entries(imageByPath)) {
  const outputPath = join(APP_DIRECTORY, relativePath);
  mkdirSync(dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}
