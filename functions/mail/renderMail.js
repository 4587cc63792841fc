import { compact, escape } from 'es-toolkit';

const APP_NAME = 'Rotaline';
const TAGLINE = 'Every shift covered.';

// Mail clients drop style sheets and block images, so styles are inline and the mark is a table.
const FONT = "font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const STYLES = {
  body: 'margin:0;padding:24px 12px;background:#F4F6F9',
  preheader: 'display:none;max-height:0;overflow:hidden',
  header:
    'padding:24px 28px;border-radius:16px 16px 0 0;background:#1565C0;background-image:linear-gradient(135deg,#1976D2,#0D47A1)',
  appName: `${FONT};padding-left:12px;font-size:22px;font-weight:700;color:#FFFFFF`,
  content: `${FONT};padding:28px 28px 12px;border-radius:0 0 16px 16px;background:#FFFFFF;color:#1A1A1A;word-break:break-word`,
  heading: 'margin:0 0 16px;font-size:22px;line-height:28px',
  paragraph: 'margin:0 0 16px;font-size:16px;line-height:24px',
  button:
    'display:block;margin:24px 0 16px;padding:14px 24px;border-radius:12px;background:#1976D2;color:#FFFFFF;font-size:16px;font-weight:600;text-align:center;text-decoration:none',
  code: 'margin:0 0 16px;padding:16px;border-radius:12px;background:#F0F3F7;font-family:Menlo,Consolas,monospace;font-size:28px;font-weight:700;letter-spacing:4px;text-align:center',
  footer: `${FONT};padding:16px 28px;font-size:13px;line-height:20px;color:#5F6368;text-align:center`,
};

const MARK_ROWS = [
  [true, true, false, false],
  [false, true, true, false],
  [false, false, true, true],
  [true, false, false, true],
];

/**
 * Renders one message as plain text and as HTML. Every value is treated as text, never as markup.
 * @param {object} content
 * @param {string} content.subject
 * @param {string} content.heading
 * @param {string[]} content.paragraphs
 * @param {{ label: string, url: string }} [content.action] A button below the paragraphs.
 * @param {string} [content.code] A code in large type, below the button.
 * @param {string} [content.footer]
 * @returns {{ subject: string, text: string, html: string }}
 */
export function renderMail(content) {
  return {
    subject: content.subject.replace(/\s+/g, ' '),
    text: renderText(content),
    html: renderHtml(content),
  };
}

function renderText({ heading, paragraphs, action, code, footer }) {
  const link = action && `${action.label}:\n${action.url}`;
  const blocks = [heading, ...paragraphs, link, code, footer, `${APP_NAME}. ${TAGLINE}`];
  return `${compact(blocks).join('\n\n')}\n`;
}

function renderHtml({ subject, heading, paragraphs, action, code, footer }) {
  const blocks = compact([
    `<h1 style="${STYLES.heading}">${escape(heading)}</h1>`,
    ...paragraphs.map((text) => `<p style="${STYLES.paragraph}">${escapeLines(text)}</p>`),
    action &&
      `<a href="${escape(action.url)}" style="${STYLES.button}">${escape(action.label)}</a>`,
    code && `<p style="${STYLES.code}">${escape(code)}</p>`,
  ]);
  const footerText = compact([footer, `${APP_NAME}. ${TAGLINE}`]).join('\n');

  return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escape(subject)}</title>
</head>
<body style="${STYLES.body}">
<div style="${STYLES.preheader}">${escape(paragraphs[0] ?? heading)}</div>
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px">
<tr><td style="${STYLES.header}">${renderLogo()}</td></tr>
<tr><td style="${STYLES.content}">
${blocks.join('\n')}
</td></tr>
<tr><td style="${STYLES.footer}">${escapeLines(footerText)}</td></tr>
</table>
</body>
</html>
`;
}

function renderLogo() {
  const renderCell = (isFilled) =>
    `<td width="7" height="7" style="border-radius:2px;background:${isFilled ? '#FFFFFF' : '#5B94D6'}"></td>`;
  const rows = MARK_ROWS.map((cells) => `<tr>${cells.map(renderCell).join('')}</tr>`).join('\n');

  return `<table role="presentation" cellpadding="0" cellspacing="0"><tr>
<td><table role="presentation" cellpadding="0" cellspacing="2">${rows}</table></td>
<td style="${STYLES.appName}">${APP_NAME}</td>
</tr></table>`;
}

function escapeLines(text) {
  return escape(text).replace(/\r?\n/g, '<br>');
}
