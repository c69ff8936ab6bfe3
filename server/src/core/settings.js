/** Its message names the setting but never repeats the value, which may hold a password. */
export class SettingError extends Error {
  constructor(name, problem) {
    super(`${name} ${problem}.`);
  }
}

/** Checked readers of environment variables. A blank one counts as unset, and an unset one reads as null. */
export function settingsOf(env) {
  const text = (name) => env[name]?.trim() || null;

  /** `parse` rejects a value by throwing or by returning nothing. */
  function parsed(name, parse, problem) {
    if (text(name) === null) return null;
    let value;
    try {
      value = parse(text(name));
    } catch {
      throw new SettingError(name, problem);
    }
    if (value == null || value === false) throw new SettingError(name, problem);
    return value;
  }

  return {
    text,
    parsed,
    matching: (name, pattern, problem) => parsed(name, (value) => pattern.test(value) && value, problem),
    choice: (name, choices) =>
      parsed(
        name,
        (value) => choices.find((choice) => choice.toLowerCase() === value.toLowerCase()),
        `must be one of: ${choices.join(', ')}`,
      ),
    whole: (name, usual, min, max) =>
      parsed(
        name,
        (value) => /^\d+$/.test(value) && Number(value) >= min && Number(value) <= max && Number(value),
        `must be a whole number from ${min} to ${max}`,
      ) ?? usual,
    list: (name, isValid, what) =>
      parsed(
        name,
        (value) => {
          const entries = value.split(/[\s,]+/).filter(Boolean);
          return entries.length > 0 && entries.every(isValid) && entries;
        },
        `must be a list of ${what}`,
      ),
  };
}
