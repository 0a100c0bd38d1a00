import { create } from 'zustand';

export interface ConnectionState {
  /** `troubled`: the server answers but cannot do the work, for the reason in `problem`. */
  status: 'online' | 'offline' | 'unreachable' | 'outdated' | 'troubled';
  problem?: string;
  /** From 0 to 1 while a first sync is still bringing old rows, when no total can be trusted. */
  historyProgress?: number;
  /** From 0 to 1 while a reset is gathered. It stays set until that has been swapped in, which holds up every query. */
  resetProgress?: number;
  /** Of the photo that is being uploaded, by its id. */
  photoProgress: Record<string, number>;
  /** The jobs with edits or photos that are held up by the connection. */
  waitingJobIds: string[];
  /** The latest refusal that no screen was waiting for. It is in "Not saved". */
  refused?: { id: string; message: string };
}

export const FRESH_CONNECTION: ConnectionState = {
  status: 'online',
  photoProgress: {},
  waitingJobIds: [],
};

export const useConnection = create<ConnectionState>(() => FRESH_CONNECTION);
