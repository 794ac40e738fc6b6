import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildPrivacyLinks } from '../../src/config/privacyLinks';
import { listCaptures, readText } from './projectFiles';

const VARIABLES = { PRIVACY_SITE_URL: 'https://example.org', PRIVACY_CONTACT_EMAIL: 'privacy@example.org' };

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'divo-site-'));
const { policyUrl, deletionUrl } = buildPrivacyLinks(VARIABLES.PRIVACY_SITE_URL);

function buildSite(env) {
  return spawnSync(process.execPath, ['--import=tsx', 'scripts/buildSite.ts', outputDirectory], {
    env,
    encoding: 'utf8',
  });
}

function readPage(url) {
  return readText(path.join(outputDirectory, new URL(url).pathname));
}

beforeAll(() => void buildSite(VARIABLES));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each([policyUrl, deletionUrl])('the page at %s', url => {
  test('links the contact address', () => {
    expect(readPage(url)).toContain('href="mailto:privacy@example.org');
  });

  test('has no unfilled placeholder', () => {
    expect(readPage(url)).not.toContain('{{');
  });

  test('references only files of the site', () => {
    const references = listCaptures(readPage(url), /(?:href|src)="(?!mailto:)(.+?)"/g);

    expect(readdirSync(outputDirectory)).toEqual(expect.arrayContaining(references));
  });
});

test.each(Object.keys(VARIABLES))('the build fails without %s, and names it', name => {
  const result = buildSite({ ...VARIABLES, [name]: undefined });

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining(`Error: ${name} () must be`) });
});
