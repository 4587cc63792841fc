export function OpenShiftsScreen() {
  return null;
}
