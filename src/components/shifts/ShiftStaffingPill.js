import { StaffingPill } from '../display/Pill';

export function ShiftStaffingPill({ shift }) {
  return (
    <StaffingPill assignedCount={shift.memberIds.length} requiredCount={shift.requiredCount} />
  );
}
