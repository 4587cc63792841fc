import { t } from 'i18next';

function getFieldLabel(path = []) {
  const fieldName = path.filter((segment) => typeof segment === 'string').pop();
  return t([`fields.${fieldName}`, 'validation.unnamedField']);
}

function getTooSmallKey({ origin, minimum, inclusive }) {
  if (origin === 'string') return minimum === 1 ? 'required' : 'tooShort';
  if (origin === 'array') return 'tooFew';
  return inclusive ? 'tooSmall' : 'notAbove';
}

function getTooBigKey({ origin, inclusive }) {
  if (origin === 'string') return 'tooLong';
  if (origin === 'array') return 'tooMany';
  return inclusive ? 'tooBig' : 'notBelow';
}

function getMessageKey(issue) {
  const isEmpty = issue.input === '' || issue.input === null;
  switch (issue.code) {
    case 'custom':
      return issue.params?.code;
    case 'too_small':
      return getTooSmallKey(issue);
    case 'too_big':
      return getTooBigKey(issue);
    case 'invalid_type':
      return { number: 'notNumber', int: 'notInteger' }[issue.expected] ?? 'required';
    case 'invalid_format':
      return isEmpty ? 'required' : `formats.${issue.format}`;
    default:
      return isEmpty ? 'required' : 'invalid';
  }
}

/** Returns the user text for a zod issue, raised by a form or returned by the server. */
export function getValidationMessage(issue) {
  return t([`validation.${getMessageKey(issue)}`, 'validation.invalid'], {
    field: getFieldLabel(issue.path),
    minimum: issue.minimum,
    maximum: issue.maximum,
    ...issue.params,
  });
}
