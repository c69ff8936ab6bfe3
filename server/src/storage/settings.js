export const MEGABYTE = 1e6;

/** All in bytes. A null `diskReserve` follows the disk's size, and a null `databaseDisk` is unknown. */
export function readStorage(settings) {
  function size(name, usual) {
    const megabytes = settings.whole(name, usual, 1, 1e9);
    return megabytes && megabytes * MEGABYTE;
  }
  const quota = size('STORAGE_PER_COMPANY_MB', 250_000);
  return {
    quota,
    newCompanyQuota: Math.min(size('STORAGE_PER_NEW_COMPANY_MB', 5000), quota),
    dailyAllowance: size('STORAGE_DAILY_ALLOWANCE_MB', 50),
    diskReserve: size('DISK_RESERVE_MB', null),
    databaseDisk: size('DATABASE_DISK_MB', null),
  };
}
