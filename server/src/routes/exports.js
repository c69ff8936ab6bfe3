import { clockReading } from '../core/zones.js';
import { csvOf } from '../exports/csv.js';
import { vehicleHistory } from '../exports/history.js';
import { LISTS } from '../exports/lists.js';
import { LIST_FILTERS } from '../http/listFilters.js';
import { route } from '../http/route.js';

export function exportRoutes(app, deps) {
  for (const [name, list] of Object.entries(LISTS)) {
    const filters = { query: LIST_FILTERS[name].omit(['cursor']) };

    app.get(`/${name}/count`, route('admin', 'How many records match', filters), ({ caller, query }) =>
      list.count(deps.db, caller, query),
    );

    app.get(
      `/${name}.csv`,
      route('admin', 'Every record that matches, as CSV', filters),
      ({ caller, query }, reply) => {
        const today = clockReading(caller.company.timezone, deps.clock.now()).slice(0, 10);
        return reply
          .type('text/csv; charset=utf-8')
          .header('content-disposition', `attachment; filename="${name}_${today}.csv"`)
          .send(csvOf(deps, caller, list, query));
      },
    );
  }

  app.get(
    '/vehicles/:id/history',
    route('admin', "A vehicle's checks and faults between two dates", {
      query: LIST_FILTERS.prestarts.pick(['from', 'to']),
    }),
    ({ caller, params, query }) => vehicleHistory(deps.db, caller, params.id, query),
  );
}
