/** "Brakes: Pedal goes to the floor" */
export const faultLine = ({ item_label, description }) => (item_label ? `${item_label}: ${description}` : description);

/** The fault that keeps a vehicle off the road, or undefined. */
export const groundingFault = (vehicle) => vehicle?.faults.find((fault) => fault.severity === 'critical');

/** A fault's checklist item, or that it has none. */
export const placeOf = ({ item_label }) => item_label ?? 'During a shift';
