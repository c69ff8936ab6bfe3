import { itemTraits, meterUnit, spacedPhone } from '@prestart/domain';

import { statusLook } from '../../constants/statuses';

/**
 * @typedef {object} ImportKind
 * @property {string} name as the API has it
 * @property {string} title
 * @property {string} noun what a row becomes
 * @property {string} columns
 * @property {string} example
 * @property {(row: object) => unknown[]} wordsOf a row's title and details
 * @property {string} [nextStep] said once the rows are stored
 */

export const VEHICLE_IMPORT = {
  name: 'vehicles',
  title: 'Import vehicles',
  noun: 'vehicle',
  columns: 'A Registration column, and any of Name, Type, Towed and Meter.',
  example: 'Registration, Name, Type\nABC123, Kenworth T610, Truck',
  wordsOf: (row) => [row.registration, row.name, row.type, row.towed && 'Towed', meterUnit(row.meter)],
};

export const PEOPLE_IMPORT = {
  name: 'people',
  title: 'Import people',
  noun: 'invite',
  columns: 'A Mobile column, and any of Name and Role. Each person is invited, as a driver unless Role says admin.',
  example: 'Name, Mobile\nSam Lee, +61 412 345 678',
  wordsOf: (row) => [row.display_name, spacedPhone(row.phone), statusLook('role', row.role).label],
  nextStep: 'Ask them to sign in and accept.',
};

export const CHECKLIST_IMPORT = {
  name: 'checklist',
  title: 'Import items',
  noun: 'item',
  columns: 'An item on each line, or Section and Item columns.',
  example: 'Outside:\nTyres and wheels\nLights',
  wordsOf: (row) => [row.label, row.section, ...itemTraits(row)],
};
