import { SIGN_IN_APP_URL } from '@rotaline/domain';

import { hashText } from '../core/index.js';

// The page is static. Its script passes `#token=…` or `?email=…` on to the app.
const SCRIPT = `
const appUrl = '${SIGN_IN_APP_URL}?' + (location.hash || location.search).slice(1);
document.getElementById('open').href = appUrl;
location.href = appUrl;
`;

const STYLE = `
:root { color-scheme: light dark; --page: #F4F6F9; --text: #1A1A1A; --muted: #5F6368; }
@media (prefers-color-scheme: dark) { :root { --page: #121212; --text: #E8E8E8; --muted: #B4B7BB; } }
body { margin: 0 auto; padding: 16px; max-width: 420px; font: 16px/1.5 system-ui, sans-serif;
  background: var(--page); color: var(--text); }
header { padding: 96px 28px 28px; border-radius: 24px; color: #FFF;
  background: linear-gradient(135deg, #1976D2, #0D47A1); }
header strong { display: block; font-size: 36px; }
main { padding: 8px; }
h1 { font-size: 24px; }
p { color: var(--muted); }
a { display: block; padding: 14px; border-radius: 12px; background: #1976D2; color: #FFF;
  font-weight: 600; text-align: center; text-decoration: none; }
`;

const PAGE = `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="robots" content="noindex">
<title>Open Rotaline</title>
<style>${STYLE}</style>
</head>
<body>
<header><strong>Rotaline</strong>Every shift covered.</header>
<main>
<h1>Carry on in the app</h1>
<a id="open" href="${SIGN_IN_APP_URL}">Open Rotaline</a>
<p>Nothing happens? Install Rotaline on your phone, open it and type your e-mail address.
You can sign in with the code from the e-mail in place of the link.</p>
</main>
<script>${SCRIPT}</script>
</body>
</html>
`;

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `script-src 'sha256-${hashText(SCRIPT, 'base64')}'`,
  `style-src 'sha256-${hashText(STYLE, 'base64')}'`,
  "frame-ancestors 'none'",
].join('; ');

/**
 * Serves the page behind the e-mailed links. It only opens the app, so a mail scanner that follows
 * a link does not consume its token.
 * @param {import('firebase-functions/https').Request} request
 * @param {import('express').Response} response
 */
export function serveSignInPage(request, response) {
  response.set('Content-Security-Policy', CONTENT_SECURITY_POLICY).send(PAGE);
}
