import type { ReactElement, ReactNode } from "react";
import type { Fetched } from "@/api/resources";
import { ActionButton } from "@/components/common/ActionButton";
import { EmptyState } from "@/components/common/EmptyState";
import { LoadingRows } from "@/components/common/LoadingRows";
import { Notice } from "@/components/common/Notice";

interface LoadedProps<T> {
  from: Fetched<T>;
  children: (data: T) => ReactNode;
}

/** Shows skeletons, or what went wrong, until the data is there. */
export function Loaded<T>({
  from: { data, problem, retry },
  children,
}: LoadedProps<T>): ReactElement {
  const again = <ActionButton label="Try again" onPress={retry} />;
  if (data === undefined) {
    return problem ? (
      <EmptyState icon="cloud-offline-outline" title="This could not be loaded" message={problem}>
        {again}
      </EmptyState>
    ) : (
      <LoadingRows />
    );
  }
  return (
    <>
      {!!problem && (
        <Notice tone="warning" message={`This may be out of date. ${problem}`}>
          {again}
        </Notice>
      )}
      {children(data)}
    </>
  );
}
