import { updateMemberSchema } from './schemas.js';

describe('updateMemberSchema', () => {
  it('adds no key for an omitted field', () => {
    expect(Object.keys(updateMemberSchema.parse({ memberId: 'tom' }))).toEqual(['memberId']);
  });

  it.each(['email', 'phone', 'employeeNumber'])('parses a blank %s as null', (fieldName) => {
    expect(updateMemberSchema.parse({ memberId: 'tom', [fieldName]: ' ' })[fieldName]).toBeNull();
  });

  it.each([
    ['+44 (0)113 496-0000', true],
    ['(555) 010.0199 ext. 12', true],
    ['ask Nina', false],
    ['12', false],
  ])('validates the phone %s as %s', (phone, isValid) => {
    expect(updateMemberSchema.safeParse({ memberId: 'tom', phone }).success).toBe(isValid);
  });
});
