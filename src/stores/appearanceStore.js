import { create } from 'zustand';

const APPEARANCE_KEY = 'appearance';

export const APPEARANCES = ['system', 'light', 'dark'];

export const useAppearanceStore = create(() => ({ appearance: 'system' }));

export async function loadAppearance(storage) {
  const appearance = await storage.getItem(APPEARANCE_KEY);
  useAppearanceStore.setState({ appearance: appearance ?? 'system' });
}

export async function saveAppearance(storage, appearance) {
  useAppearanceStore.setState({ appearance });
  await storage.setItem(APPEARANCE_KEY, appearance);
}
