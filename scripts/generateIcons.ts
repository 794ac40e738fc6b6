// Writes the native icons, splash logos, widget previews and colours from src/assets/lampArtwork.ts and the theme.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildAndroidColorsXml, listIosColorSets } from './icons/colorResources';
import { drawCenteredLamp, drawRectangle, ICON_BACKGROUND, rasterizeDrawing } from './icons/images';
import { renderEventsPreview, renderTodayPreview } from './icons/widgetPreviews';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_APP_ICON_SET = 'ios/Divo/Images.xcassets/AppIcon.appiconset';
const IOS_THEME_CATALOG = 'ios/Shared/Theme.xcassets';

const PIXELS_PER_DP_BY_DENSITY = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const SPLASH_LAMP_SIZE = 160;

const ANDROID_IMAGES = [
  {
    type: 'mipmap',
    name: 'ic_launcher',
    drawing: drawCenteredLamp(48, 36, [
      drawRectangle({ x: 2, y: 2, width: 44, height: 44 }, 10, ICON_BACKGROUND),
    ]),
  },
  // Every launcher mask shows the central circle of 66 dp.
  { type: 'mipmap', name: 'ic_launcher_foreground', drawing: drawCenteredLamp(108, 58) },
  // Android 12 masks the splash logo to the central circle of 192 dp.
  { type: 'drawable', name: 'bootsplash_logo', drawing: drawCenteredLamp(288, SPLASH_LAMP_SIZE) },
];

function writeOutput(filePath: string, data: string | Buffer): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, data);
}

function writeCatalogContents(directory: string, contents: object): void {
  const text = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  writeOutput(`${directory}/Contents.json`, `${text}\n`);
}

async function writeAndroidResources(): Promise<void> {
  for (const [density, pixelsPerDp] of Object.entries(PIXELS_PER_DP_BY_DENSITY)) {
    for (const { type, name, drawing } of ANDROID_IMAGES) {
      const image = await rasterizeDrawing(drawing, pixelsPerDp).toBuffer();
      writeOutput(`${ANDROID_RESOURCES}/${type}-${density}/${name}.png`, image);
    }
  }
  writeOutput(`${ANDROID_RESOURCES}/drawable-nodpi/today_widget_preview.png`, await renderTodayPreview());
  writeOutput(`${ANDROID_RESOURCES}/drawable-nodpi/events_widget_preview.png`, await renderEventsPreview());
  writeOutput(`${ANDROID_RESOURCES}/values/colors.xml`, buildAndroidColorsXml('light'));
  writeOutput(`${ANDROID_RESOURCES}/values-night/colors.xml`, buildAndroidColorsXml('dark'));
}

async function writeIosAppIcon(): Promise<void> {
  const filename = 'AppIcon.png';
  // The App Store rejects an icon that has an alpha channel.
  const image = rasterizeDrawing(drawCenteredLamp(1024, 840), 1).flatten({ background: ICON_BACKGROUND });
  writeOutput(`${IOS_APP_ICON_SET}/${filename}`, await image.toBuffer());
  writeCatalogContents(IOS_APP_ICON_SET, {
    images: [{ filename, idiom: 'universal', platform: 'ios', size: '1024x1024' }],
  });
}

async function writeIosThemeCatalog(): Promise<void> {
  writeCatalogContents(IOS_THEME_CATALOG, {});
  for (const { name, colors } of listIosColorSets()) {
    writeCatalogContents(`${IOS_THEME_CATALOG}/${name}.colorset`, { colors });
  }
  const images = [];
  for (const scale of [2, 3]) {
    const filename = `Lamp@${scale}x.png`;
    const image = rasterizeDrawing(drawCenteredLamp(SPLASH_LAMP_SIZE, SPLASH_LAMP_SIZE), scale);
    writeOutput(`${IOS_THEME_CATALOG}/Lamp.imageset/${filename}`, await image.toBuffer());
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  writeCatalogContents(`${IOS_THEME_CATALOG}/Lamp.imageset`, { images });
}

void Promise.all([writeAndroidResources(), writeIosAppIcon(), writeIosThemeCatalog()]);
