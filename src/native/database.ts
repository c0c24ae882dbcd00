import { mkdir } from '@dr.pogodin/react-native-fs';
import {
  ANDROID_DATABASE_PATH,
  IOS_LIBRARY_PATH,
  open,
  type QueryResult,
  type PreparedStatement,
} from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import type {
  Database,
  SqlValue,
  StatementOptions,
} from '../services/Database';

const DATABASE_FILE_NAME = 'fivebar.sqlite';

/** Returns a directory that cloud backups skip, so that they skip the WAL file too. */
async function prepareDatabaseDirectory(): Promise<string> {
  if (Platform.OS === 'android') {
    // AndroidManifest.xml excludes it.
    return ANDROID_DATABASE_PATH as string;
  }
  const directory = `${IOS_LIBRARY_PATH as string}/Application Support/Database`;
  await mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
  return directory;
}

export async function openNativeDatabase(): Promise<Database> {
  const location = await prepareDatabaseDirectory();
  const connection = open({ name: DATABASE_FILE_NAME, location });
  const cachedStatements = new Map<string, PreparedStatement>();

  function executeCached(
    sql: string,
    parameters: SqlValue[] = [],
  ): Promise<QueryResult> {
    const statement =
      cachedStatements.get(sql) ?? connection.prepareStatement(sql);
    cachedStatements.set(sql, statement);
    statement.bindSync(parameters);
    return statement.execute();
  }

  return {
    async execute<Row>(
      sql: string,
      parameters?: SqlValue[],
      options?: StatementOptions,
    ): Promise<Row[]> {
      const { rows } = options?.isCached
        ? await executeCached(sql, parameters)
        : await connection.execute(sql, parameters);
      return rows as Row[];
    },
    close: () => connection.close(),
  };
}
