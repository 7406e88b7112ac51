import { escape as escapeHtml } from 'es-toolkit/string';

import settings from '../src/shared/i18n/en/settings.json';

type Publisher = { name: string; email: string };

/** Returns the public privacy policy: the Privacy screen's text, and the contact that stores require. */
export function renderPrivacyPage({ name, email }: Publisher): string {
  const { introduction, topics } = settings.privacy;
  const contact = { title: 'Contact', body: `${name} publishes Daysworth. Write to ${email}.` };
  const sections = [...Object.values(topics), contact].map(
    ({ title, body }) => `<h2>${escapeHtml(title)}</h2>\n<p>${escapeHtml(body)}</p>`,
  );
  return `<!doctype html>
<html lang="en-AU">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Daysworth privacy policy</title>
<style>body { max-width: 40rem; margin: auto; padding: 1.5rem; font: 1.1rem/1.5 system-ui; }</style>
<h1>Daysworth privacy policy</h1>
<p>${escapeHtml(introduction)}</p>
${sections.join('\n')}
</html>
`;
}
