import { sortByName } from './sortByName';

function sortNames(names) {
  return sortByName(names.map((name) => ({ name }))).map(({ name }) => name);
}

describe('sortByName', () => {
  it('ignores case and accents', () => {
    expect(sortNames(['Zoe', 'Çağrı', 'ben'])).toEqual(['ben', 'Çağrı', 'Zoe']);
  });

  it('compares numbers by value', () => {
    expect(sortNames(['Line 10', 'Line 2'])).toEqual(['Line 2', 'Line 10']);
  });
});
