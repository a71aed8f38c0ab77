import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { migrateDatabase } from '../src/db/database.js';

function getAdminUrl() {
  if (!process.env.DATABASE_URL) {
    throw new Error('Set DATABASE_URL to a PostgreSQL server whose user may create databases');
  }
  return process.env.DATABASE_URL;
}

async function runAdminStatement(statement: string) {
  const client = new pg.Client(getAdminUrl());
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * Avoids `with (force)`, which fails for an ordinary user while an autovacuum worker is in the
 * database. A plain drop stops that worker itself.
 */
async function dropDatabase(name: string) {
  await runAdminStatement(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = '${name}' and usename = current_user`,
  );
  await runAdminStatement(`drop database if exists ${name}`);
}

/** Creates a migrated database with a unique name on the server at DATABASE_URL. */
export async function createTestDatabase() {
  const name = `takedeck_test_${randomUUID().replaceAll('-', '')}`;
  await runAdminStatement(`create database ${name}`);
  const url = new URL(getAdminUrl());
  url.pathname = name;
  await migrateDatabase(url.href);
  return {
    url: url.href,
    drop: () => dropDatabase(name),
  };
}
