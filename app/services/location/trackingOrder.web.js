let current = null;

/** A page tracks only while it is open, so its order need not outlive it. */
export const trackingOrder = {
  read: async () => current,
  async write(order) {
    current = order;
  },
};
