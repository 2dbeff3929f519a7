type Teardown = () => unknown;

const testTeardowns: Teardown[] = [];
const fileTeardowns: Teardown[] = [];

async function runInReverseOrder(teardowns: Teardown[]): Promise<void> {
  for (const teardown of teardowns.splice(0).reverse()) {
    await teardown();
  }
}

/** Registers `teardown` to run after the current test, in reverse order of registration. */
export function registerTeardown(teardown: Teardown): void {
  testTeardowns.push(teardown);
}

/** Like `afterAll`, for modules that the benchmarks also import outside Jest. */
export function registerFileTeardown(teardown: Teardown): void {
  fileTeardowns.push(teardown);
}

export function runTeardowns(): Promise<void> {
  return runInReverseOrder(testTeardowns);
}

export function runFileTeardowns(): Promise<void> {
  return runInReverseOrder(fileTeardowns);
}
