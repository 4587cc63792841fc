import { formatTimeRange, joinDetails } from '../../../utils';

/** "Early 06:00–14:00 · Assembly" for a rostered person, otherwise their job title. */
export function describePerson({ shift, jobTitle }, departmentsById) {
  return shift
    ? joinDetails(
        `${shift.name} ${formatTimeRange(shift)}`,
        departmentsById[shift.departmentId].name,
      )
    : jobTitle;
}
