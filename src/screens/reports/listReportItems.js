import { orderBy } from 'es-toolkit';

export const COLLAPSED_ROW_COUNT = 5;

function rankRows(rows, getHours) {
  return orderBy(
    rows.filter((row) => getHours(row) > 0),
    [getHours],
    ['desc'],
  );
}

function createSections(rows) {
  return [
    { name: 'hours', rowType: 'bar', rows },
    {
      name: 'overtime',
      rowType: 'tableRow',
      columnNames: ['rosteredOvertimeHours', 'claimedHours', 'overtimeHours'],
      rows: rankRows(rows, (row) => row.overtimeHours),
    },
    {
      name: 'leave',
      rowType: 'tableRow',
      columnNames: ['holidayHours', 'absenceHours'],
      rows: rankRows(rows, (row) => row.holidayHours + row.absenceHours),
    },
  ];
}

/** Flattens the chart and the tables into the items of one virtualised list. */
export function listReportItems(rows, expandedSectionNames) {
  return createSections(rows).flatMap((section) => {
    const isExpanded =
      section.rows.length > COLLAPSED_ROW_COUNT && expandedSectionNames.includes(section.name);
    const visibleRows = isExpanded ? section.rows : section.rows.slice(0, COLLAPSED_ROW_COUNT);
    return [
      { id: `${section.name}/header`, type: 'header', section, isExpanded },
      ...visibleRows.map((row) => ({
        id: `${section.name}/row/${row.memberId}`,
        type: section.rowType,
        section,
        row,
      })),
      { id: `${section.name}/footer`, type: 'footer', section, isExpanded },
    ];
  });
}
