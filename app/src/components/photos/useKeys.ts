/** Answers to single keys, by their names. Only a browser has them. */
export const useKeys: (actions: Record<string, () => void>) => void = () => {};
