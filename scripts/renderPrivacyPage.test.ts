import { renderPrivacyPage } from './renderPrivacyPage';
import settings from '../src/shared/i18n/en/settings.json';

const page = renderPrivacyPage({ name: 'A & B <Pty>', email: 'privacy@example.com' });

it.each(Object.values(settings.privacy.topics))('includes the topic $title', ({ body }) => {
  expect(page).toContain(body);
});

it('escapes the name of the publisher', () => {
  expect(page).toContain('A &amp; B &lt;Pty&gt;');
});
