import { useIsOffline } from '../../hooks/useIsOffline';

/** A control is disabled by its `disabled` prop, or offline when it has `requiresNetwork`. */
export function useIsDisabled({ disabled, requiresNetwork }) {
  const isOffline = useIsOffline();
  return Boolean(disabled || (requiresNetwork && isOffline));
}
