import { createMember, deriveNameFromEmail, getChangedProfileFields } from './members.js';

describe('getChangedProfileFields', () => {
  it('ignores the order within a list', () => {
    const before = createMember({ skillTags: ['Forklift', 'Crane'] });
    const after = createMember({ skillTags: ['Crane', 'Forklift'], phone: '07700 900123' });

    expect(getChangedProfileFields(before, after)).toEqual(['phone']);
  });
});

describe('deriveNameFromEmail', () => {
  it.each([
    ['asha.patel@example.com', 'Asha Patel'],
    ['tom+work@example.com', 'Tom'],
    ['_@example.com', '_@example.com'],
  ])('converts %s to %s', (email, expectedName) => {
    expect(deriveNameFromEmail(email)).toBe(expectedName);
  });
});
