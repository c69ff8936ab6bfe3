const PLACEHOLDER = /\{\{\s*(\w+)\s*\}\}/g;
const ONLY_PLACEHOLDER = new RegExp(`^${PLACEHOLDER.source}$`);

export const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));

export const placeholdersIn = (template) => [...asText(template).matchAll(PLACEHOLDER)].map((match) => match[1]);

/** One pass, so a value that itself looks like a placeholder stays as it was typed. */
export const fillText = (text, values, escape = String) =>
  text.replace(PLACEHOLDER, (_, name) => escape(asText(values[name])));

/**
 * Fills the strings of a parsed JSON template. A string that is only a placeholder takes the value with its type.
 * Escaping is left to whatever serialises the result, so no value can change the shape of a request.
 */
export function fillJson(template, values) {
  if (Array.isArray(template)) return template.map((entry) => fillJson(entry, values));
  if (typeof template === 'string') {
    const only = ONLY_PLACEHOLDER.exec(template);
    return only ? values[only[1]] : fillText(template, values);
  }
  if (template === null || typeof template !== 'object') return template;
  return Object.fromEntries(Object.entries(template).map(([key, entry]) => [key, fillJson(entry, values)]));
}
