/** The coordinates in which a signature's path is stored, whatever the size of the pad that took it. */
export const SIGNATURE_BOX = { width: 600, height: 200 } as const;
