// Receives PostgreSQL notifications on a dedicated connection, and restores it when it is lost.
import { EventEmitter } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';

const RECONNECT_DELAY_MS = 500;
// A connection can die without an error, for example behind a firewall, so it is also probed.
const PROBE_INTERVAL_MS = 5000;

/**
 * Emits each notification under its channel's name, with the payload. Emits "disconnect" when the
 * connection is lost: notifications are missed from then until `isConnected` is true again.
 */
export class DatabaseListener extends EventEmitter {
  isConnected = false;
  #databaseUrl;
  #logger;
  #stopController = new AbortController();
  #loop;

  constructor({ databaseUrl }, logger) {
    super();
    this.#databaseUrl = databaseUrl;
    this.#logger = logger;
  }

  /** Resolves after the first connection attempt, whether or not it succeeded. */
  start(channels) {
    return new Promise((resolve) => {
      this.once('connect', resolve).once('disconnect', resolve);
      this.#loop = this.#listenUntilStopped(channels);
    });
  }

  async stop() {
    this.#stopController.abort();
    await this.#loop;
  }

  async #listenUntilStopped(channels) {
    const { signal } = this.#stopController;
    while (!signal.aborted) {
      try {
        await this.#listenUntilFailure(channels);
      } catch (error) {
        if (signal.aborted) return;
        this.#logger.warn({ error: error.cause ?? error }, 'Database listener disconnected');
        await delay(RECONNECT_DELAY_MS);
      }
    }
  }

  async #listenUntilFailure(channels) {
    const client = new pg.Client({
      connectionString: this.#databaseUrl,
      connectionTimeoutMillis: PROBE_INTERVAL_MS,
      query_timeout: PROBE_INTERVAL_MS,
    });
    const failureController = new AbortController();
    const signal = AbortSignal.any([this.#stopController.signal, failureController.signal]);
    client.on('error', (error) => failureController.abort(error));
    client.on('notification', ({ channel, payload }) => this.emit(channel, payload));
    try {
      await client.connect();
      for (const channel of channels) await client.query(`LISTEN ${channel}`);
      this.isConnected = true;
      this.emit('connect');
      for (;;) {
        await delay(PROBE_INTERVAL_MS, null, { signal });
        await client.query('SELECT 1');
      }
    } finally {
      this.isConnected = false;
      this.emit('disconnect');
      await client.end();
    }
  }
}
