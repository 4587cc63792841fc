import { CoverForm } from './CoverForm';
import { LeaveForm } from './LeaveForm';
import { OvertimeForm } from './OvertimeForm';

export function RequestFormScreen({ route }) {
  const { type, shiftId } = route.params;
  if (type === 'cover') return <CoverForm shiftId={shiftId} />;
  if (type === 'overtime') return <OvertimeForm />;
  return <LeaveForm type={type} />;
}
