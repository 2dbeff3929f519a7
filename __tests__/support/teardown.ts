const teardowns: (() => unknown)[] = [];

/** Registers `teardown` to run after the current test, in reverse order of registration. */
export function registerTeardown(teardown: () => unknown): void {
  teardowns.push(teardown);
}

export async function runTeardowns(): Promise<void> {
  for (const teardown of teardowns.splice(0).reverse()) {
    await teardown();
  }
}
