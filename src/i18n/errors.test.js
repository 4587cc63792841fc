import { DomainError } from '@rotaline/domain';

import './index';
import { getErrorMessage } from './errors';

describe('getErrorMessage', () => {
  it('names the field of an invalidInput issue', () => {
    const issues = [{ code: 'too_big', origin: 'string', maximum: 100, path: ['managerName'] }];

    expect(getErrorMessage(new DomainError('invalidInput', '', { issues }))).toBe(
      'Your name can have at most 100 characters.',
    );
  });

  it('names the limit of limitExceeded', () => {
    const error = new DomainError('limitExceeded', '', { limitName: 'memberCount', limit: 10_000 });

    expect(getErrorMessage(error)).toBe('An organisation can have at most 10,000 people.');
  });

  it('translates a Firebase error code', () => {
    expect(getErrorMessage({ code: 'permission-denied' })).toBe('Your role doesn’t allow this.');
  });

  it('withholds the technical message of an unknown error', () => {
    expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
      'Something went wrong. Please try again.',
    );
  });
});
