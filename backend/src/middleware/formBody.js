import { promisify } from 'node:util';
import express from 'express';

const parseForm = promisify(express.urlencoded({ limit: '4kb', parameterLimit: 10 }));

/** Returns the fields of an HTML form. The error handler answers 413 for an oversized one. */
export async function readFormBody(request, response) {
  await parseForm(request, response);
  return request.body ?? {};
}
