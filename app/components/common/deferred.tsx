import { useEffect, useState, type ComponentType, type ReactElement, type ReactNode } from "react";
import { ActionButton } from "./ActionButton";
import { EmptyState } from "./EmptyState";

/**
 * A component whose code is fetched when it is first shown. Unlike `React.lazy`, it appears as
 * soon as the code arrives (Suspense holds it back for up to 300 ms), and a failed fetch can be retried.
 */
export function deferred<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  placeholder: ReactNode = null,
  /** What can still be done when the code cannot be fetched. */
  meanwhile: ReactNode = null,
): ComponentType<Props> {
  const cache: { Loaded?: ComponentType<Props> } = {};
  const fetchCode = async (): Promise<typeof cache> =>
    Object.assign(cache, { Loaded: await load() });

  return function Deferred(props: Props): ReactElement {
    const [{ Loaded }, setFetched] = useState({ ...cache });
    const [failed, setFailed] = useState(false);
    useEffect(() => {
      if (Loaded || failed) return;
      fetchCode().then(setFetched, () => setFailed(true));
    }, [Loaded, failed]);

    if (Loaded) return <Loaded {...props} />;
    if (!failed) return <>{placeholder}</>;
    return (
      <EmptyState icon="cloud-offline-outline" title="This needs a connection">
        <ActionButton label="Try again" onPress={() => setFailed(false)} />
        {meanwhile}
      </EmptyState>
    );
  };
}
