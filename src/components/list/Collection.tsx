import type { ReactElement, ReactNode } from "react";

import { EmptyState, type EmptyStateProps } from "../EmptyState";
import { AddButton } from "../IconButton";
import type { Action } from "../TextLink";

interface CollectionProps {
  isEmpty: boolean;
  empty: Omit<EmptyStateProps, "action">;
  add: Action;
  hidesAdd?: boolean;
  children: ReactElement;
}

/** A list with its add button or, with nothing in it, the invitation to add the first item. */
export function Collection({
  isEmpty,
  empty,
  add,
  hidesAdd,
  children,
}: CollectionProps): ReactNode {
  if (isEmpty) return <EmptyState {...empty} action={{ ...add, icon: "add" }} />;
  return (
    <>
      {children}
      {!hidesAdd && <AddButton {...add} />}
    </>
  );
}
