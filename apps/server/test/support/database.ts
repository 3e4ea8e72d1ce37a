import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** Makes an empty database on a PostgreSQL cluster and gives its address. */
export async function createTestDatabase(
  clusterUrl = process.env.TEST_DATABASE_URL,
) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client({ connectionString: clusterUrl });
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(name, clusterUrl).href;
}
