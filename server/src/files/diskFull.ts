/** The error codes of the file system, SQLite and PostgreSQL. */
export const DISK_FULL = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100'];
