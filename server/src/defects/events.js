import { shiftEvent } from '../shifts/events.js';
import { shiftsUnderWay } from '../shifts/queries.js';

// Events for alerts.raise about a fault.

/** Alerts use today's registration. A report that has just been stored has no other. */
const registrationOf = (report) => report.current_registration ?? report.registration;

/** Tells admins of one of a fault's reports, or raises the fault again. */
export const adminEvent = (kind, report, words) => ({
  kind,
  defect_id: report.id,
  root_id: report.repeat_of ?? report.id,
  prestart_id: report.prestart_id,
  shift_id: report.shift_id,
  vehicle_id: report.vehicle_id,
  registration: registrationOf(report),
  severity: report.severity,
  description: report.worst_description,
  ...words,
});

/** Tells the driver of each of some reports, in the words of their own. */
export const reporterEvents = (reports, news) =>
  reports.map(({ id, driver_id, vehicle_id, current_registration, description }) => ({
    ...news,
    defect_id: id,
    driver_id,
    vehicle_id,
    registration: current_registration,
    description,
  }));

/** Tells whoever is driving or towing a fault's vehicle, but for the member who caused the news. */
export async function driverEvents(tx, fault, news, causedBy) {
  const { company_id, vehicle_id } = fault;
  const registration = registrationOf(fault);
  return (await shiftsUnderWay(tx, company_id, { vehicleId: vehicle_id }))
    .filter((shift) => shift.driver_id !== causedBy)
    .map((shift) => shiftEvent(news.kind, shift, { vehicle_id, registration, ...news }));
}
