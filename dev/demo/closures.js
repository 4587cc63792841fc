import { addDays } from '@rotaline/domain';

/** Adds a past closure, one on the rostered weeks, and a later one for the whole plant. */
export async function addDemoData({ callAs, manager, departments, weekStartDate }) {
  const closures = [
    {
      closureId: 'floor-painting',
      name: 'Floor painting',
      departmentIds: ['assembly', 'quality'],
      dayOffsets: [-18, -17],
    },
    {
      closureId: 'stocktake',
      name: 'Stocktake',
      departmentIds: ['quality', 'dispatch'],
      dayOffsets: [18, 18],
    },
    {
      closureId: 'shutdown',
      name: 'Annual shutdown',
      departmentIds: departments.map(({ id }) => id),
      dayOffsets: [140, 153],
    },
  ];
  for (const { dayOffsets, ...closure } of closures) {
    const [fromDate, toDate] = dayOffsets.map((dayOffset) => addDays(weekStartDate, dayOffset));
    await callAs(manager, 'createClosure', { ...closure, fromDate, toDate });
  }
}
