// Reads a JSON body or an uploaded file, within limits of size and nesting.
import { promisify } from 'node:util';
import express from 'express';
import multer from 'multer';
import { ApiError, ValidationError } from '../lib/errors.js';

const MAX_JSON_KILOBYTES = 256;
const MAX_JSON_DEPTH = 10;

const parseJson = promisify(express.json({ limit: MAX_JSON_KILOBYTES * 1024 }));

function exceedsDepth(value, maxDepth) {
  if (value === null || typeof value !== 'object') return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

export async function readJsonBody(request, response) {
  try {
    await parseJson(request, response);
  } catch (error) {
    if (error.type === 'entity.too.large') {
      throw new ApiError(413, 'too_large', `The body exceeds ${MAX_JSON_KILOBYTES} KB.`);
    }
    throw new ValidationError({ body: 'Send valid JSON in UTF-8.' });
  }
  if (exceedsDepth(request.body, MAX_JSON_DEPTH)) {
    throw new ValidationError({ body: `Nest at most ${MAX_JSON_DEPTH} levels deep.` });
  }
  return request.body ?? {};
}

/** Returns the content of the multipart field `file` as a Buffer. */
export async function readUploadedFile(request, response, maxBytes) {
  const upload = multer({ limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 } });
  try {
    await promisify(upload.single('file'))(request, response);
  } catch (error) {
    if (error.code === 'LIMIT_FILE_SIZE') {
      const message = `The file exceeds ${maxBytes / 1024 / 1024} MB.`;
      throw new ApiError(413, 'too_large', message, { file: message });
    }
    throw new ValidationError({ file: `The multipart body is invalid: ${error.message}.` });
  }
  if (!request.file) throw new ValidationError({ file: 'Send one multipart field named "file".' });
  return request.file.buffer;
}
