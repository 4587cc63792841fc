import { renderMail } from './renderMail.js';

const MARKUP = '<img src="x"> & Sons';

describe('renderMail', () => {
  it('renders every part as plain text', () => {
    const { text } = renderMail({
      subject: 'Sign in',
      heading: 'Welcome',
      paragraphs: [MARKUP],
      action: { label: 'Open', url: 'https://example.com/?a=1&b=2' },
      code: '123456',
      footer: 'Expires soon.',
    });

    expect(text).toBe(
      `Welcome\n\n${MARKUP}\n\nOpen:\nhttps://example.com/?a=1&b=2\n\n123456\n\nExpires soon.\n\nRotaline. Every shift covered.\n`,
    );
  });

  it('escapes every part in the HTML', () => {
    const { html } = renderMail({
      subject: MARKUP,
      heading: MARKUP,
      paragraphs: [MARKUP],
      action: { label: MARKUP, url: MARKUP },
      code: MARKUP,
      footer: MARKUP,
    });

    expect(html).not.toContain('<img');
    expect(html).toContain('&lt;img src=&quot;x&quot;&gt; &amp; Sons');
  });

  it('keeps the subject on one line', () => {
    expect(
      renderMail({ subject: 'Northfield\r\nWorks', heading: '', paragraphs: [] }).subject,
    ).toBe('Northfield Works');
  });
});
