import Sqlite from 'better-sqlite3';

/** Copies SQLite's write-ahead log into the database, without holding up its readers or its writer. */
export default function checkpoint(file: string): void {
  const database = new Sqlite(file, { fileMustExist: true });
  try {
    database.pragma('wal_checkpoint(passive)');
  } finally {
    database.close();
  }
}
