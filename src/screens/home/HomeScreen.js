import { useSession } from '../../hooks';
import { SupervisorHome } from './SupervisorHome';
import { WorkerHome } from './WorkerHome';

export function HomeScreen() {
  const { isSupervisor } = useSession();
  return isSupervisor ? <SupervisorHome /> : <WorkerHome />;
}
