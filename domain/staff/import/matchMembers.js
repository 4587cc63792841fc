import { intersection, xor } from 'es-toolkit';

import { normaliseSearchText } from '../../text.js';
import { groupByName } from '../namesakes.js';
import { stripNumberPrefix } from './cells.js';

/**
 * Finds the member that each row describes: by employee number or e-mail address, and otherwise
 * by name, among the members whose number and address do not contradict the row.
 * @param {object} options
 * @param {import('./parseStaffCsv.js').StaffRow[]} options.rows
 * @param {import('../../entities.js').Member[]} options.members
 * @param {(row: object, member: object) => boolean} options.isUnchanged Tells namesakes apart.
 * @returns {Map<object, { member: object } | { error: object }>} By row; no entry for a new person.
 */
export function matchMembers({ rows, members, isUnchanged }) {
  const matches = matchByIdentifier(rows, members);
  const matchedMembers = new Set([...matches.values()].map(({ member }) => member));
  const membersByName = groupByName(members.filter((member) => !matchedMembers.has(member)));

  for (const [nameKey, namesakeRows] of groupByName(rows.filter((row) => !matches.has(row)))) {
    const namesakes = membersByName.get(nameKey) ?? [];
    for (const [row, match] of matchNamesakes(namesakeRows, namesakes, isUnchanged)) {
      matches.set(row, match);
    }
  }
  return matches;
}

function matchByIdentifier(rows, members) {
  const membersByEmail = new Map(members.map((member) => [member.email, member]));
  const membersByNumber = groupByEmployeeNumber(members);
  const rowNumbersByMember = new Map();
  const matches = new Map();

  for (const row of rows) {
    const emailMatch = row.email && membersByEmail.get(row.email);
    const numberMatch = row.employeeNumber && findNumberMatch(row, membersByNumber);
    const member = emailMatch ?? numberMatch;
    if (!member) continue;

    if (numberMatch && numberMatch !== member) {
      const names = { name: member.name, otherName: numberMatch.name };
      matches.set(row, { error: { code: 'identifierConflict', ...names } });
    } else if (!emailMatch && !isSamePerson(row, member)) {
      matches.set(row, {
        error: { code: 'numberTaken', name: member.name, value: row.employeeNumber },
      });
    } else if (rowNumbersByMember.has(member)) {
      const otherRowNumber = rowNumbersByMember.get(member);
      matches.set(row, { error: { code: 'duplicateRow', otherRowNumber } });
    } else {
      rowNumbersByMember.set(member, row.rowNumber);
      matches.set(row, { member });
    }
  }
  return matches;
}

// The key omits leading zeros, because a spreadsheet saves "0042" as "42".
function groupByEmployeeNumber(members) {
  const membersByNumber = new Map();
  for (const member of members.filter(({ employeeNumber }) => employeeNumber)) {
    const key = stripNumberPrefix(member.employeeNumber);
    membersByNumber.set(key, [...(membersByNumber.get(key) ?? []), member]);
  }
  return membersByNumber;
}

// Members share a key when their numbers differ only in leading zeros, or when they are removed.
function findNumberMatch(row, membersByNumber) {
  const members = membersByNumber.get(stripNumberPrefix(row.employeeNumber)) ?? [];
  const exactMatches = members.filter((member) => member.employeeNumber === row.employeeNumber);
  const candidates = exactMatches.length > 0 ? exactMatches : members;
  return candidates.find((member) => isSamePerson(row, member)) ?? candidates[0];
}

// A reused or mistyped employee number must not overwrite another person's profile. The names must
// share one word, or every word when the e-mail addresses differ.
function isSamePerson(row, member) {
  const [rowWords, memberWords] = [row, member].map(({ name }) =>
    normaliseSearchText(name).split(/[ ,-]+/),
  );
  return haveDifferentEmails(row, member)
    ? xor(rowWords, memberWords).length === 0
    : intersection(rowWords, memberWords).length > 0;
}

function haveDifferentEmails(row, member) {
  return Boolean(row.email && member.email) && row.email !== member.email;
}

function matchNamesakes(rows, members, isUnchanged) {
  const matches = new Map();
  const unmatchedMembers = new Set(members);
  const findCandidates = (row) => [...unmatchedMembers].filter((member) => canMatch(row, member));

  for (const row of rows) {
    const member = findCandidates(row).find((candidate) => isUnchanged(row, candidate));
    if (!member) continue;
    matches.set(row, { member });
    unmatchedMembers.delete(member);
  }

  const changedRows = rows.filter((row) => !matches.has(row));
  for (const row of changedRows) {
    const [member, ...otherCandidates] = findCandidates(row);
    if (!member) continue;
    const isAmbiguous =
      otherCandidates.length > 0 ||
      changedRows.some((otherRow) => otherRow !== row && canMatch(otherRow, member));
    matches.set(
      row,
      isAmbiguous ? { error: { code: 'ambiguousName', name: row.name } } : { member },
    );
  }
  return matches;
}

function canMatch(row, member) {
  if (haveDifferentEmails(row, member)) return false;
  if (!row.employeeNumber || !member.employeeNumber) return true;
  return stripNumberPrefix(row.employeeNumber) === stripNumberPrefix(member.employeeNumber);
}
