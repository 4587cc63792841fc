import { runInNewContext } from 'node:vm';

import { hashText } from '../core/index.js';
import { serveSignInPage } from './signInPage.js';

function requestPage() {
  const response = { set: jest.fn().mockReturnThis(), send: jest.fn() };
  serveSignInPage({}, response);
  return {
    script: response.send.mock.lastCall[0].match(/<script>(.*)<\/script>/s)[1],
    contentSecurityPolicy: response.set.mock.lastCall[1],
  };
}

describe('serveSignInPage', () => {
  it.each([
    [{ hash: '#token=abc', search: '' }, 'rotaline://sign-in?token=abc'],
    [{ hash: '', search: '?email=a%40example.com' }, 'rotaline://sign-in?email=a%40example.com'],
  ])('passes %j on to the app', (urlParts, expectedUrl) => {
    const location = { ...urlParts };
    const button = {};

    runInNewContext(requestPage().script, { location, document: { getElementById: () => button } });

    expect([location.href, button.href]).toEqual([expectedUrl, expectedUrl]);
  });

  it('allows its own script in the Content-Security-Policy', () => {
    const { script, contentSecurityPolicy } = requestPage();

    expect(contentSecurityPolicy).toContain(`script-src 'sha256-${hashText(script, 'base64')}';`);
  });
});
