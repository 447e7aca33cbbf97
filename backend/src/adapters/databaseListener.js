// Receives PostgreSQL notifications on a dedicated connection, and restores it when it is lost.
import { EventEmitter } from 'node:events';
import { setTimeout as delay, setImmediate as yieldToEventLoop } from 'node:timers/promises';
import pg from 'pg';

const RECONNECT_DELAY_MS = 500;
// A connection can die without an error, for example behind a firewall, so it is also probed.
const PROBE_INTERVAL_MS = 5000;
// Long, because a false positive on a busy machine disconnects every WebSocket client.
const RESPONSE_TIMEOUT_MS = 15_000;

/**
 * Emits each notification under its channel's name, with the payload. Notifications are missed
 * between a "disconnect" event and the next "connect" event.
 */
export class DatabaseListener extends EventEmitter {
  #databaseUrl;
  #logger;
  #stopController = new AbortController();
  #loop;
  /** `{ client, failureController }` while listening, otherwise null. */
  #connection = null;
  #lastFlush = Promise.resolve();
  #isFlushQueued = false;

  constructor({ databaseUrl }, logger) {
    super();
    this.#databaseUrl = databaseUrl;
    this.#logger = logger;
  }

  get isConnected() {
    return this.#connection !== null;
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

  /**
   * Resolves to true once every notification committed before the call has been emitted, or to
   * false if there is no connection. It relies on PostgreSQL delivering pending notifications
   * before it completes a query. Concurrent callers share one round trip.
   */
  flush() {
    if (!this.#isFlushQueued) {
      this.#isFlushQueued = true;
      this.#lastFlush = this.#lastFlush.then(() => this.#sendEmptyQuery());
    }
    return this.#lastFlush;
  }

  async #sendEmptyQuery() {
    await yieldToEventLoop();
    this.#isFlushQueued = false;
    const connection = this.#connection;
    if (!connection) return false;
    try {
      await connection.client.query(';');
      return true;
    } catch (error) {
      connection.failureController.abort(error);
      return false;
    }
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
      connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
      query_timeout: RESPONSE_TIMEOUT_MS,
    });
    const failureController = new AbortController();
    const signal = AbortSignal.any([this.#stopController.signal, failureController.signal]);
    client.on('error', (error) => failureController.abort(error));
    client.on('notification', ({ channel, payload }) => this.emit(channel, payload));
    try {
      await client.connect();
      for (const channel of channels) await client.query(`LISTEN ${channel}`);
      this.#connection = { client, failureController };
      this.emit('connect');
      for (;;) {
        await delay(PROBE_INTERVAL_MS, null, { signal });
        await this.flush();
      }
    } finally {
      this.#connection = null;
      this.emit('disconnect');
      await client.end();
    }
  }
}
