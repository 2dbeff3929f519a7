import { noop, sumBy } from 'es-toolkit';
import { onLog } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore';

/**
 * Records the client SDK's Listen stream, which carries every fetch and listener as a target,
 * from its debug log. `console.log` is muted until `stopRecording`.
 */
export function recordListenStream() {
  const targets: {
    id: string;
    request: string;
    documentCount: number;
    isActive: boolean;
  }[] = [];
  const { log } = console;

  function findActiveTargets(ids: string[]) {
    return targets.filter(target => target.isActive && ids.includes(target.id));
  }

  function recordMessage({ message }: { message: string }): void {
    // The SDK formats a message as JSON or, in its Node build, with `util.inspect`.
    const text = message.replace(/[\s"]/g, '');
    const addedId = /sending:.*addTarget:.*targetId:(\d+)/.exec(text)?.[1];
    const removedId = /sending:.*removeTarget:(\d+)/.exec(text)?.[1];
    const changedIds =
      /received:.*documentChange:.*targetIds:\[([\d,]*)\]/.exec(text)?.[1];
    if (addedId) {
      targets.push({
        id: addedId,
        request: message,
        documentCount: 0,
        isActive: true,
      });
    }
    for (const target of findActiveTargets(changedIds?.split(',') ?? [])) {
      target.documentCount += 1;
    }
    for (const target of findActiveTargets(removedId ? [removedId] : [])) {
      target.isActive = false;
    }
  }

  console.log = noop;
  onLog(recordMessage);
  setLogLevel('debug');

  return {
    /** Firestore bills one read for an empty result. */
    countReads: () =>
      sumBy(targets, target => Math.max(1, target.documentCount)),
    /** Counts the active targets whose request contains `text`. */
    countListeners: (text = '') =>
      targets.filter(target => target.isActive && target.request.includes(text))
        .length,
    stopRecording() {
      setLogLevel('silent');
      onLog(null);
      console.log = log;
    },
  };
}
