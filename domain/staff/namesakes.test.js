import { getNamesakeLabels } from './namesakes.js';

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
