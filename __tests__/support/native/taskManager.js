// The part of expo-task-manager that the app uses.
import { system } from './system';

const executors = new Map();

export const defineTask = (name, executor) => executors.set(name, executor);

export const isTaskRegisteredAsync = async (name) => system.tasks.has(name);

export async function unregisterTaskAsync(name) {
  if (!system.tasks.delete(name)) throw new Error(`Task ${name} not found.`);
}

/** For tests: the system runs the registered task whose options have `option`. */
export function runTaskWith(option, data) {
  const [name] = [...system.tasks].find(([, options]) => option in options);
  return executors.get(name)({ data, error: null });
}
