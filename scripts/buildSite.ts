// Writes the files of site/, with the contact address from .env, to build/site or the directory in argv[2].
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { buildPrivacyLinks } from '../src/config/privacyLinks';

const SOURCE_DIRECTORY = 'site';

const outputDirectory = process.argv[2] ?? 'build/site';
const { PRIVACY_SITE_URL = '', PRIVACY_CONTACT_EMAIL = '' } = process.env;
const { policyUrl, deletionUrl, contactEmail } = buildPrivacyLinks(PRIVACY_SITE_URL, PRIVACY_CONTACT_EMAIL);
if (!policyUrl) {
  throw new Error(`PRIVACY_SITE_URL (${PRIVACY_SITE_URL}) must be an https URL with no query or fragment`);
}
if (!contactEmail) {
  throw new Error(`PRIVACY_CONTACT_EMAIL (${PRIVACY_CONTACT_EMAIL}) must be one e-mail address with no name`);
}

mkdirSync(outputDirectory, { recursive: true });
for (const fileName of readdirSync(SOURCE_DIRECTORY)) {
  const template = readFileSync(`${SOURCE_DIRECTORY}/${fileName}`, 'utf8');
  writeFileSync(`${outputDirectory}/${fileName}`, template.replaceAll('{{contactEmail}}', contactEmail));
}
console.log(`Upload the files in ${outputDirectory}, so that these URLs open:\n${policyUrl}\n${deletionUrl}`);
