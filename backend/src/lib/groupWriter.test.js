import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { createGroupWriter } from './groupWriter.js';

describe('createGroupWriter', () => {
  let calls;
  let write;

  // A request is a string whose first letter is its group key.
  beforeEach(() => {
    calls = [];
    const services = {};
    const writer = createGroupWriter(
      (request) => request[0],
      (_, requests) => new Promise((resolve, reject) => calls.push({ requests, resolve, reject })),
    );
    write = (request) => writer(services, request);
  });

  async function listWrittenGroups() {
    await yieldToEventLoop();
    return calls.map((call) => call.requests);
  }

  it('groups concurrent requests by key', async () => {
    ['a1', 'b1', 'a2'].forEach(write);
    assert.deepEqual(await listWrittenGroups(), [['a1', 'a2'], ['b1']]);
  });

  it('puts the requests that arrive during a write in one later group', async () => {
    for (const request of ['a1', 'a2', 'a3']) {
      write(request);
      assert.deepEqual(await listWrittenGroups(), [['a1']]);
    }
    calls[0].resolve();
    assert.deepEqual(await listWrittenGroups(), [['a1'], ['a2', 'a3']]);
  });

  it('writes the next group after one has failed', async () => {
    const firstResult = write('a1');
    await yieldToEventLoop();
    const secondResult = write('a2');
    calls[0].reject(new Error('Connection lost'));
    await assert.rejects(firstResult, /Connection lost/);

    await yieldToEventLoop();
    calls[1].resolve('written');
    assert.equal(await secondResult, 'written');
  });

  it('starts another group past 200 requests', async () => {
    Array(201).fill('a').forEach(write);
    await yieldToEventLoop();
    calls[0].resolve();
    const groupSizes = (await listWrittenGroups()).map((requests) => requests.length);
    assert.deepEqual(groupSizes, [200, 1]);
  });
});
