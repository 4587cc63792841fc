import { decodeStaffFile } from './decodeStaffFile.js';

describe('decodeStaffFile', () => {
  it('decodes UTF-8 without its byte-order mark', () => {
    expect(decodeStaffFile(Buffer.from('\uFEFFÇağrı'))).toBe('Çağrı');
  });

  it.each(['latin1', 'utf16le'])('rejects %s', (encoding) => {
    expect(() => decodeStaffFile(Buffer.from('José Núñez', encoding))).toThrow(
      expect.objectContaining({ code: 'fileNotUtf8' }),
    );
  });
});
