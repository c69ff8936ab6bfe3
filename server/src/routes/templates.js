import { object, string } from 'yup';

import { LIMITS, templateSchema } from '#domain';

import { isAdmin } from '../http/access.js';
import { withClientId } from '../http/forms.js';
import { sendOnce } from '../http/idempotency.js';
import { route } from '../http/route.js';
import { listTemplates } from '../templates/queries.js';
import { withRevision } from '../templates/revisions.js';
import { createTemplate, discardDraft, publishTemplate, retireTemplate, saveDraft } from '../templates/templates.js';

/** yup would check every entry of an overlong list. One over the limit is enough to have it refused. */
async function shortenOverlongList({ body }) {
  if (Array.isArray(body?.items)) body.items.splice(LIMITS.templateItems + 1);
}

const basedOn = { base_revision: string().typeError('base_revision must be text.') };

const draftRoute = (summary, body) => ({
  ...route('admin', summary, { body, bodyLimit: 2 * 1024 * 1024 }),
  preValidation: shortenOverlongList,
});

export function templateRoutes(app, deps) {
  app.get('/templates', route('member', 'Checklists in use, with drafts for admins'), async ({ caller }) => {
    const templates = await listTemplates(deps.db, caller.company.id);
    return { items: templates.filter((template) => template.published || isAdmin(caller)).map(withRevision) };
  });

  app.post(
    '/templates',
    draftRoute('Start a checklist', withClientId(templateSchema)),
    async ({ caller, body }, reply) => sendOnce(reply, await createTemplate(deps, caller, body)),
  );

  app.put(
    '/templates/:id',
    draftRoute("Save a checklist's draft", templateSchema.shape(basedOn)),
    ({ caller, params, body }) => saveDraft(deps, caller, params.id, body).then(withRevision),
  );

  app.post(
    '/templates/:id/publish',
    route('admin', 'Publish the draft as a new version', { body: object(basedOn) }),
    ({ caller, params, body }) => publishTemplate(deps, caller, params.id, body).then(withRevision),
  );

  app.delete(
    '/templates/:id/draft',
    route('admin', 'Discard the draft of a published checklist', { query: object(basedOn) }),
    ({ caller, params, query }) => discardDraft(deps, caller, params.id, query).then(withRevision),
  );

  app.delete('/templates/:id', route('admin', 'Retire a checklist'), async ({ caller, params }) => {
    await retireTemplate(deps, caller, params.id);
    return { ok: true };
  });
}
