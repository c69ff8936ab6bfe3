import { useState } from 'react';

import { newId } from '../services/device/ids';

/** One id for the life of a form, so that sending it again after a lost answer makes nothing twice. */
export default function useClientId() {
  return useState(newId)[0];
}
