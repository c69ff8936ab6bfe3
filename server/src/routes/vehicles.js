import { vehicleSchema } from '#domain';

import { withClientId } from '../http/forms.js';
import { sendOnce } from '../http/idempotency.js';
import { route } from '../http/route.js';
import { describeVehicles } from '../vehicles/queries.js';
import { addVehicle, changeVehicle } from '../vehicles/vehicles.js';

const changeSchema = vehicleSchema.shape({
  registration: vehicleSchema.fields.registration.optional().min(1, 'Registration is required.'),
});

export function vehicleRoutes(app, deps) {
  app.get('/vehicles', route('member', 'The fleet, with conditions and known faults'), async ({ caller }) => ({
    items: await describeVehicles(deps.db, caller, deps.clock.now()),
  }));

  app.post(
    '/vehicles',
    route('admin', 'Add a vehicle', { body: withClientId(vehicleSchema) }),
    async ({ caller, body }, reply) => sendOnce(reply, await addVehicle(deps, caller, body)),
  );

  app.patch(
    '/vehicles/:id',
    route('admin', 'Edit or archive a vehicle', { body: changeSchema }),
    ({ caller, params, body }) => changeVehicle(deps, caller, params.id, body),
  );
}
