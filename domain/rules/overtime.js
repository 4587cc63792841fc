/**
 * Returns the overtime that `paidMinutes` add to a week that already holds `weekMinutes`. With a
 * threshold of 40 h, a 9 h shift adds none to a week of 27 h, and 5 h to a week of 36 h.
 */
export function getAddedOvertimeMinutes(weekMinutes, paidMinutes, { overtimeAfterHoursWeek }) {
  const excessMinutes = weekMinutes + paidMinutes - overtimeAfterHoursWeek * 60;
  return Math.max(0, Math.min(paidMinutes, excessMinutes));
}
