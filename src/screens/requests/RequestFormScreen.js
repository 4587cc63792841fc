import { CoverForm } from './forms/CoverForm';
import { LeaveForm } from './forms/LeaveForm';
import { OvertimeForm } from './forms/OvertimeForm';

export function RequestFormScreen({ route }) {
  const { type, shiftId } = route.params;
  if (type === 'cover') return <CoverForm shiftId={shiftId} />;
  if (type === 'overtime') return <OvertimeForm />;
  return <LeaveForm type={type} />;
}
