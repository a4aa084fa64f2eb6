/**
 * Draws the phone's screens to `screenshots/`, to review layout and wording. Jest drives the real
 * app through the scenarios and records each view tree, and Chromium lays the trees out. The images
 * are no evidence of behaviour on a phone. The command fails if a control is too small, unlabelled,
 * cut off or overlapping, or if a word is split across lines.
 *
 * Usage: npm run capture-screenshots -- [SCENARIO...] [--themes light,dark,night]
 *   [--width 390|360|320] [--font-scale NUMBER] [--blank-map] [--only REGEX]
 */
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Page } from 'playwright-core';
import { prepareDemoRegion } from '../demo/prepareDemoRegion';
import { launchBrowser } from '../testing/browser';
import { startTestServer } from '../testing/testServer';
import { drawMap } from './drawMap';
import { findLayoutProblems } from './layoutProblems';
import { findNode, renderViewTree, type ViewNode } from './viewTree';

const OUTPUT_DIRECTORY = 'screenshots';
const DEMO_REGION_TIME_ZONE = 'America/Denver';
const SCREENS = [
  { size: { width: 390, height: 844 }, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
  { size: { width: 360, height: 800 }, insets: { top: 28, right: 0, bottom: 48, left: 0 } },
  { size: { width: 320, height: 568 }, insets: { top: 20, right: 0, bottom: 0, left: 0 } },
];
const FONT_MODULES = {
  ionicons: '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
  BarlowCondensed_600SemiBold:
    '@expo-google-fonts/barlow-condensed/600SemiBold/BarlowCondensed_600SemiBold.ttf',
  BarlowCondensed_700Bold:
    '@expo-google-fonts/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf',
};

const require = createRequire(import.meta.url);
const { values: options, positionals: scenarioNames } = parseArgs({
  allowPositionals: true,
  options: {
    themes: { type: 'string', default: 'light' },
    only: { type: 'string', default: '' },
    width: { type: 'string', default: '390' },
    'font-scale': { type: 'string', default: '1' },
    'blank-map': { type: 'boolean' },
  },
});
const screen = SCREENS.find(({ size }) => size.width === Number(options.width));
if (!screen) throw new RangeError(`--width (${options.width}) must be 390, 360 or 320`);
const { size, insets } = screen;

function recordViewTrees(treeDirectory: string): void {
  const settings = {
    treeDirectory,
    screen: { size, insets, fontScale: Number(options['font-scale']) },
    themeNames: options.themes.split(','),
  };
  const jestArguments = [
    require.resolve('jest/bin/jest'),
    '--config',
    require.resolve('./jest.config.cjs'),
    ...scenarioNames,
  ];
  const env = {
    ...process.env,
    TZ: DEMO_REGION_TIME_ZONE,
    SCREENSHOT_SETTINGS: JSON.stringify(settings),
  };
  process.exitCode =
    spawnSync(process.execPath, jestArguments, { stdio: 'inherit', env }).status ?? 1;
}

function buildStyleSheet(): string {
  const fontFaces = Object.entries(FONT_MODULES).map(
    ([family, moduleName]) =>
      `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${readFileSync(require.resolve(moduleName), 'base64')}) }`,
  );
  return [...fontFaces, readFileSync(require.resolve('./page.css'), 'utf8')].join('\n');
}

function scrollToEnd(page: Page): Promise<void> {
  return page
    .locator('.RCTScrollView')
    .evaluateAll((views) => views.forEach((view) => view.scrollTo({ top: view.scrollHeight })));
}

async function startMapServer(): ReturnType<typeof startTestServer> {
  const mapDataDirectory =
    process.env.MAP_DATA_DIR ?? (await prepareDemoRegion({ size: 'full' })).mapDataDirectory;
  return startTestServer({ mapDataDirectory });
}

async function drawViewTrees(treeDirectory: string): Promise<void> {
  const server = options['blank-map'] ? null : await startMapServer();
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage({ viewport: size, deviceScaleFactor: 2 });
    page.setDefaultTimeout(0);
    await page.setContent(`<!doctype html><style>${buildStyleSheet()}</style>`);
    const fileNames = readdirSync(treeDirectory).filter((name) => name.match(options.only));
    for (const fileName of fileNames) {
      const { tree, isScrolledToEnd } = JSON.parse(
        readFileSync(path.join(treeDirectory, fileName), 'utf8'),
      ) as { tree: ViewNode[]; isScrolledToEnd: boolean };
      await page.evaluate((html) => void (document.body.innerHTML = html), renderViewTree(tree));
      if (isScrolledToEnd) await scrollToEnd(page);
      const mapNode = findNode(tree, 'Map');
      if (mapNode && server) await drawMap(browser, page.locator('.Map'), mapNode, server.url);
      const imagePath = path.join(
        OUTPUT_DIRECTORY,
        fileName.replace('.json', `-${size.width}.png`),
      );
      await page.screenshot({ path: imagePath });
      const problems = await findLayoutProblems(page);
      console.log([imagePath, ...problems].join('\n  '));
      if (problems.length > 0) process.exitCode = 1;
    }
  } finally {
    await browser.close();
    await server?.stop();
  }
}

const treeDirectory = mkdtempSync(path.join(tmpdir(), 'sidehill-screenshots-'));
recordViewTrees(treeDirectory);
await drawViewTrees(treeDirectory);
rmSync(treeDirectory, { recursive: true });
