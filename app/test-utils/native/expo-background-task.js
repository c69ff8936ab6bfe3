import { phoneState } from '../phoneState';

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

/** The options of each registered task, by name. */
export const scheduledTasks = () => phoneState('backgroundTasks', () => new Map());

export async function registerTaskAsync(name, options) {
  scheduledTasks().set(name, options);
}
