import { areNamesEquivalent } from './text.js';

describe('areNamesEquivalent', () => {
  it.each([
    ['case', 'Packing', 'PACKING'],
    ['accents', 'Çelik Łódź', 'Celik Lodz'],
    ['spacing', ' Line  2', 'Line 2'],
    ['the apostrophes that a phone keyboard types', "Pick 'n' Pack", 'Pick ‘n’ Pack'],
  ])('ignores %s', (_description, firstName, secondName) => {
    expect(areNamesEquivalent(firstName, secondName)).toBe(true);
  });

  it('distinguishes names that differ in a digit', () => {
    expect(areNamesEquivalent('Line 2', 'Line 3')).toBe(false);
  });
});
