import { useMutation } from '@tanstack/react-query';

import { useState } from 'react';

import useRuntime from './useRuntime';
import { newId } from '../../services/device/ids';
import { ofResources } from '../../services/reads/readCache';

/**
 * A write that needs the server now, such as an admin's. A driver's work goes through the queue instead.
 * @param {(api: object, input: any) => Promise} act
 * @param {{invalidates?: string[]}} [options] resources to reload afterwards. That happens after a failure too, since
 *   the write may have landed with its answer lost, or lost a race.
 */
export default function useRemoteAction(act, { invalidates = [], ...options } = {}) {
  const { api, reload } = useRuntime();
  return useMutation({
    mutationFn: (input) => act(api, input),
    onSettled(_, error) {
      const reloading = reload(ofResources(...invalidates));
      return error ? undefined : reloading;
    },
    ...options,
  });
}

/** One id for the life of a form, so that sending it again after a lost answer makes nothing twice. */
export function useClientId() {
  return useState(newId)[0];
}
