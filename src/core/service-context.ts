import { createContext, use, type Context } from 'react';

/** A context for services that the shell builds, and the hook that reads it. */
export function createServiceContext<T>(
  name: string,
): [Context<T | null>, () => T] {
  const context = createContext<T | null>(null);

  function useServices(): T {
    const services = use(context);
    if (services === null) throw new Error(`${name} is not provided`);
    return services;
  }

  return [context, useServices];
}
