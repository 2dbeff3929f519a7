/** Server data as a screen sees it. `ResourceView` renders its loading and error states. */
export interface Resource<Value> {
  /** The newest known value, possibly the stored one. Undefined while loading and when nothing could be read. */
  data: Value | undefined;
  /** Why the last read failed. `data` may still hold an earlier value. */
  errorReason: string | undefined;
  /** Reads again; resolves when that has succeeded or failed. */
  refresh(): Promise<void>;
}

export interface TimedResource<Value> extends Resource<Value> {
  /** The phone's time of the read that produced `data`. */
  readAt: number;
}

/** Returns a resource of `data` that reports the first error of `sources` and refreshes them all. */
export function combineResources<Value>(
  sources: Resource<unknown>[],
  data: Value | undefined,
): Resource<Value> {
  return {
    data,
    errorReason: sources.find(source => source.errorReason)?.errorReason,
    refresh: () => refreshResources(sources),
  };
}

export async function refreshResources(
  resources: Resource<unknown>[],
): Promise<void> {
  await Promise.all(resources.map(resource => resource.refresh()));
}
