import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { mixed, object, string } from 'yup';

import { LIMITS } from '#domain';

import { problems } from '../core/problems.js';
import { fairQueue, limitEach } from '../core/queues.js';
import { readForm } from '../http/forms.js';
import { WRITE_ID } from '../http/jsonSchemas.js';

// A large photo needs 150 MB to decode, so one is decoded at a time. The rest wait in temporary files.

const WAITING_BYTES = { company: 400e6, server: 1000e6 };

export const uploadSchema = object({
  client_id: string().required('client_id is required.').matches(WRITE_ID, 'client_id must be a UUID.'),
  photo: mixed({ type: 'string', check: Buffer.isBuffer })
    .typeError('Photo must be sent as a file.')
    .required('Photo is required.'),
});

export const UPLOAD_LIMITS = { fileSize: LIMITS.photoBytes, files: 1, fields: 8, fieldSize: 1024 };

const inTurn = fairQueue();
/** Larger than the app ever sends. A company's are read two at a time, and the rest wait in their connections. */
const LARGE_UPLOAD = 2e6;
const largeUploads = limitEach(2);
const waiting = new Set();

/** It has no name, so not even a crash leaves it behind. */
async function temporaryFile() {
  const name = path.join(tmpdir(), `prestart-upload-${randomUUID()}`);
  const file = await open(name, 'wx+', 0o600);
  await unlink(name);
  return file;
}

function refuseIfBusy(companyId) {
  const bytesOf = (uploads) => uploads.reduce((sum, { bytes }) => sum + bytes, 0);
  const own = bytesOf([...waiting].filter((upload) => upload.companyId === companyId));
  // A company that has next to nothing waiting is never kept out by the others.
  const isServerFull = own > LIMITS.photoBytes && bytesOf([...waiting]) > WAITING_BYTES.server;
  if (own > WAITING_BYTES.company || isServerFull) throw problems.tooManyUploads();
}

function uploadProblem(error) {
  if (error.code === 'ENOSPC') return problems.diskFull();
  if (error.statusCode !== 413) return problems.invalid({ photo: 'Photo must be sent whole, as multipart form data.' });
  return problems.tooLarge(`Send one photo at a time, of ${LIMITS.photoBytes / 2 ** 20} MB or less.`);
}

/** Writes the form's one file to `file`. Gives its fields, and the name of the one that was that file. */
async function receive(request, file) {
  const form = { fields: {}, fileField: null };
  try {
    // The parser would wait for ever on a client that left before its turn.
    if (request.raw.destroyed) throw new Error('The upload was abandoned.');
    for await (const part of request.parts()) {
      if (part.file) await file.writeFile(part.file).then(() => (form.fileField = part.fieldname));
      else form.fields[part.fieldname] = part.value;
      if (part.file?.truncated) throw new request.server.multipartErrors.RequestFileTooLargeError();
    }
  } catch (error) {
    throw uploadProblem(error);
  }
  return form;
}

/** Each photo is read into the same memory in its turn, since buffers that await collection add up. */
let photoMemory;

async function contentsOf(file) {
  photoMemory ??= Buffer.allocUnsafe(LIMITS.photoBytes);
  const { bytesRead } = await file.read(photoMemory, { position: 0 });
  return photoMemory.subarray(0, bytesRead);
}

async function receiveAndWait(request, upload, work) {
  refuseIfBusy(upload.companyId);
  const file = await temporaryFile();
  waiting.add(upload);
  try {
    const { fields, fileField } = await receive(request, file);
    return await inTurn(upload.companyId, async () =>
      work(readForm(uploadSchema, { ...fields, ...(fileField && { [fileField]: await contentsOf(file) }) })),
    );
  } finally {
    waiting.delete(upload);
    await file.close();
  }
}

/** Receives a photo's form, and runs `work({client_id, photo})` when its turn comes. It must not keep `photo`. */
export function withUpload(request, work) {
  const declared = Number(request.headers['content-length'] ?? 0);
  const upload = { companyId: request.caller.company.id, bytes: Math.min(declared || Infinity, LIMITS.photoBytes) };
  const run = () => receiveAndWait(request, upload, work);
  return declared > LARGE_UPLOAD ? largeUploads(upload.companyId, run) : run();
}
