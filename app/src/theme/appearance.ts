import { create } from 'zustand';
import { readPreference, writePreference } from '../services/preferences';

const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** Undefined until the remembered choice has been read. */
export const useAppearance = create<{ appearance?: Appearance }>(() => ({}));

export async function restoreAppearance(): Promise<void> {
  const saved = await readPreference('appearance').catch(() => null);
  useAppearance.setState({
    appearance: APPEARANCES.find(known => known === saved) ?? 'system',
  });
}

export async function chooseAppearance(appearance: Appearance): Promise<void> {
  useAppearance.setState({ appearance });
  await writePreference('appearance', appearance);
}
