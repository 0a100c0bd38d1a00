import { useConnection } from '../store/connection';

export const useOnline = (): boolean =>
  useConnection(state => state.status === 'online');
