import { useConnection } from '../store/connection';

/** False while a first sync is still bringing old rows, when no total can be trusted. */
export const useHasHistory = (): boolean =>
  useConnection(state => state.historyProgress === undefined);
