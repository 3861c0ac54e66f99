import { openDatabase, type Database, type DatabaseServices } from './database';

const databasesByServices = new WeakMap<DatabaseServices, Promise<Database>>();

/** Opens the database once, because a second write queue on the same file would interleave transactions. */
export function getSharedDatabase(services: DatabaseServices): Promise<Database> {
  let database = databasesByServices.get(services);
  if (!database) {
    database = openDatabase(services);
    databasesByServices.set(services, database);
    database.catch(() => databasesByServices.delete(services));
  }
  return database;
}
