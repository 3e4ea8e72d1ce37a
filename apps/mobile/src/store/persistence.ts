import { storageArea } from '../services/deviceStorage';
import { dropAllCopies } from '../services/queryCache';

type Slices = Record<string, Record<string, unknown> | object>;

// Each entry of each slice is stored as JSON under `<slice>/<entry>`, so a keystroke writes one draft.
const area = storageArea('cotiza/store/v1/');

export async function readStoredState<State extends Slices>(
  initial: State,
): Promise<State> {
  const state: Slices = { ...initial };
  for (const [key, json] of await area.entries()) {
    const [slice = '', entry = ''] = key.split('/');
    if (!(slice in state)) continue;
    try {
      state[slice] = { ...state[slice], [entry]: JSON.parse(json) as unknown };
    } catch {
      // One damaged entry must not keep the app on its splash screen for good.
    }
  }
  return state as State;
}

function changedEntries(before: Slices, after: Slices) {
  return Object.keys(after).flatMap(slice => {
    const [old, now] = [before[slice], after[slice]] as [
      Record<string, unknown>,
      Record<string, unknown>,
    ];
    if (old === now) return [];
    return Object.keys({ ...old, ...now })
      .filter(entry => old[entry] !== now[entry])
      .map(entry => ({ key: `${slice}/${entry}`, value: now[entry] }));
  });
}

/** Gives `save`, which resolves once the state as it then stands is on the phone. Writes never overlap. */
export function createSaver(getState: () => Slices) {
  let saved = getState();
  let queue = Promise.resolve();

  async function writeChanges() {
    const state = getState();
    const writes = changedEntries(saved, state).map(({ key, value }) =>
      value === undefined
        ? area.removeItem(key)
        : area.setItem(key, JSON.stringify(value)),
    );
    await Promise.all(writes);
    saved = state;
  }

  // The server's answers share the storage, and can be fetched again. What was typed cannot.
  const write = () =>
    writeChanges().catch(() => dropAllCopies().then(writeChanges));

  return () => (queue = queue.then(write, write));
}
