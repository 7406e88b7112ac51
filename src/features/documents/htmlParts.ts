import { escape as escapeHtml } from 'es-toolkit/string';

import type { DocumentFrame } from './ExportDocument';
import { i18n } from '../../shared/i18n/i18n';
import { lightTheme } from '../../shared/theme/themes';

const t = i18n.getFixedT(null, 'documents', 'person');
const { colors } = lightTheme;

// WKWebView and Android's WebView print this. It uses tables and CSS 2 page breaks, which both
// support, and no background colour, which a printer may drop.
const BASE_STYLE_SHEET = `
body { margin: 0; color: ${colors.text}; font: 10.5pt/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif; word-wrap: break-word; -webkit-text-size-adjust: none; }
h1, h2, p { margin: 0; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tbody, tr, footer { page-break-inside: avoid; }
td, th { text-align: left; vertical-align: top; }
.person-name { float: right; width: 70mm; padding-top: 6pt; border-bottom: 0.75pt solid; }
.person-name, .secondary, footer { color: ${colors.textSecondary}; }
.allergies { color: ${colors.danger}; font-weight: bold; }
`;

/** Every text in a document passes through here, so none of it can become markup. */
export function renderText(tagName: string, text: string, className?: string): string {
  const attributes = className ? ` class="${className}"` : '';
  return `<${tagName}${attributes}>${escapeHtml(text)}</${tagName}>`;
}

export function renderLines(lines: readonly string[]): string {
  return lines
    .filter(Boolean)
    .map(line => renderText('p', line))
    .join('\n');
}

export function renderHeader({ title, person, dateLine }: DocumentFrame): string {
  return `<header>
  ${person.name ? '' : renderText('div', t('nameLabel'), 'person-name')}
  ${renderText('h1', title)}
  ${renderText('p', dateLine, 'secondary')}
  ${renderText('p', `${t('allergies')} ${person.allergies}`, 'allergies')}
  ${renderLines(person.contactLines)}
</header>`;
}

/** A self-contained document: it loads no font, image or script. */
export function renderHtmlPage(title: string, styleSheet: string, bodyHtml: string): string {
  return `<!DOCTYPE html>
<html lang="en-AU">
<head>
<meta charset="utf-8">
${renderText('title', title)}
<style>${BASE_STYLE_SHEET}${styleSheet}</style>
</head>
<body>
${bodyHtml}
</body>
</html>`;
}
