import { mkdirSync, writeFileSync } from 'node:fs';

import { renderPrivacyPage } from './renderPrivacyPage';

const [name, email] = process.argv.slice(2);
if (!name || !email) {
  throw new Error('usage: npm run privacy:page -- PUBLISHER_NAME CONTACT_EMAIL');
}
mkdirSync('build', { recursive: true });
writeFileSync('build/privacy.html', renderPrivacyPage({ name, email }));
