import { Problem, problems } from '../core/problems.js';

/**
 * Makes a record once, however often its request is sent. Nothing is looked up first: the primary key refuses the
 * duplicate. After any refusal, a record already stored under that id is the answer, whatever this body says.
 * @param {object} steps
 * @param {() => Promise<object>} steps.create
 * @param {() => Promise<object|undefined>} steps.find the stored record with this client_id
 * @param {(stored: object) => boolean} steps.isOwn
 * @param {(stored: object) => object|Promise<object>} steps.present
 * @returns {Promise<{created: boolean, record: object}>}
 */
export async function createOnce({ create, find, isOwn, present }) {
  try {
    return { created: true, record: await create() };
  } catch (error) {
    const stored = error instanceof Problem && (await find());
    if (!stored) throw error;
    if (!isOwn(stored)) throw problems.clientIdTaken();
    return { created: false, record: await present(stored) };
  }
}

/** 201 for a new record, 200 for a repeat. */
export const sendOnce = (reply, { created, record }) => reply.code(created ? 201 : 200).send(record);
