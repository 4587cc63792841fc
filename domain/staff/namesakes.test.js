import { findNamesakes, getNamesakeLabels } from './namesakes.js';

describe('findNamesakes', () => {
  const tom = { id: 'a', name: 'Tom Reid' };

  it('returns the people who share a name', () => {
    const namesake = { ...tom, id: 'b' };

    expect(findNamesakes([tom, { id: 'c', name: 'Mei Lin' }, namesake])).toEqual([tom, namesake]);
  });

  it('ignores a repeated id', () => {
    expect(findNamesakes([tom, { ...tom }])).toEqual([]);
  });
});

describe('getNamesakeLabels', () => {
  it('labels namesakes by employeeNumber, or else by position in id order', () => {
    const labels = getNamesakeLabels([
      { id: 'b', name: 'Tom Reid', employeeNumber: null },
      { id: 'a', name: 'tom reid', employeeNumber: '0042' },
      { id: 'c', name: 'Mei Lin', employeeNumber: '7' },
    ]);

    expect(Object.fromEntries(labels)).toEqual({ a: '(0042)', b: '(2)' });
  });
});
