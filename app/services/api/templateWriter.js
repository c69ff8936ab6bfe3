import {
  createTemplate,
  discardTemplateDraft,
  listTemplates,
  publishTemplate,
  saveTemplateDraft,
} from './templates.service';
import { newestWording } from '../../utils/checklistChanges';

/**
 * The writes of one sitting in the checklist editor. Each names the revision that it is based on, so the server refuses
 * it with `checklist_changed` if someone else has saved since.
 * @param {object} base the checklist as it was opened, with no `id` if it is new
 */
export function createTemplateWriter(base, client_id) {
  let stored = null;
  let unanswered = null;

  async function put(api, wording) {
    if (JSON.stringify(wording) === stored) return;
    unanswered = wording;
    try {
      base = await saveTemplateDraft(api, base.id, { ...wording, base_revision: base.revision });
    } catch (failure) {
      if (failure.refused) unanswered = null;
      throw failure;
    }
    stored = JSON.stringify(wording);
    unanswered = null;
  }

  return {
    async save(api, wording) {
      // Creating and saving are two steps, because a repeated create ignores whatever was edited since the first.
      if (!base.id) base = await createTemplate(api, { ...wording, items: [], client_id });
      // A save with no answer may have landed. Sending it again gives its revision, so it isn't taken for another admin's.
      if (unanswered) await put(api, unanswered);
      await put(api, wording);
    },

    publish: (api) => publishTemplate(api, base.id, { base_revision: base.revision }),

    discard: (api) => discardTemplateDraft(api, base.id, { base_revision: base.revision }),

    /** `{base, theirs}`: what this sitting knew, and what stands there now. Null if it has been retired. */
    async findClash(api) {
      const versions = (await listTemplates(api)).items.filter(({ id }) => id === base.id);
      return versions.length > 0 ? { base, theirs: newestWording(versions) } : null;
    },

    /** Lets the next save replace this wording, which the admin has now seen. */
    overrule(theirs) {
      base = theirs;
      stored = null;
    },
  };
}
