import { create } from 'zustand';

export const useConfirmationStore = create(() => ({ confirmation: null }));

export function resolveConfirmation(isConfirmed) {
  useConfirmationStore.getState().confirmation?.resolve(isConfirmed);
  useConfirmationStore.setState({ confirmation: null });
}

/** Opens a `ConfirmDialog` with `dialogProps`, and resolves to whether the user confirmed. */
export function requestConfirmation(dialogProps) {
  resolveConfirmation(false);
  return new Promise((resolve) => {
    useConfirmationStore.setState({ confirmation: { dialogProps, resolve } });
  });
}
