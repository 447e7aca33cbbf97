// Reads the process environment and .env for the entry points.
import dotenv from 'dotenv';
import { parseSettings, SettingsError } from './settings.js';

dotenv.config({ quiet: true });

export function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

export function loadSettings() {
  try {
    return parseSettings(process.env);
  } catch (error) {
    if (error instanceof SettingsError) exitWithError(error.message);
    throw error;
  }
}

export function loadDatabaseUrl() {
  return process.env.DATABASE_URL || exitWithError('DATABASE_URL is required.');
}
