/** Something the operator must put right. The command line prints its message, with no stack, and exits 1. */
export class StartupError extends Error {}
