import { createContext } from "react";
import type { ScrollView, View } from "react-native";

import { space } from "../../theme";

export interface TrackedField {
  /** The label, the input and the message under it. */
  frame: View;
  focus: () => void;
}

// The bit that compareDocumentPosition sets when its argument comes later.
const FOLLOWS = 4;

const precedes = (a: TrackedField, b: TrackedField): boolean =>
  (a.frame.compareDocumentPosition(b.frame) & FOLLOWS) !== 0;

/** Knows a screen's fields, to move from one to the next and to keep the focused one in view. */
export class FieldTracker {
  private readonly fields = new Map<string, TrackedField>();
  private focusedId: string | undefined;
  private scroller: ScrollView | null = null;
  private content: View | null = null;

  attachScroller(scroller: ScrollView | null): void {
    this.scroller = scroller;
  }

  attachContent(content: View | null): void {
    this.content = content;
  }

  add(id: string, field: TrackedField): () => void {
    this.fields.set(id, field);
    return () => this.fields.delete(id);
  }

  /** Sets the field to keep in view. */
  follow(id: string | undefined): void {
    if (id === this.focusedId) return;
    this.focusedId = id;
    this.revealFocused();
  }

  blurred(id: string): void {
    if (this.focusedId === id) this.focusedId = undefined;
  }

  /** False after the last field. */
  focusNext(id: string): boolean {
    const ordered = [...this.fields].sort(([, a], [, b]) => (precedes(a, b) ? -1 : 1));
    const next = ordered[ordered.findIndex(([other]) => other === id) + 1];
    next?.[1].focus();
    return next !== undefined;
  }

  revealFocused(): void {
    const frame = this.focusedId && this.fields.get(this.focusedId)?.frame;
    const viewport = this.scroller?.getNativeScrollRef();
    if (!frame || !viewport || !this.content) return;

    const field = frame.getBoundingClientRect();
    const visible = viewport.getBoundingClientRect();
    const hiddenBelow = Math.max(0, field.bottom + space.md - visible.bottom);
    const shift = Math.min(hiddenBelow, field.top - space.md - visible.top);
    if (shift === 0) return;
    const scrolled = visible.top - this.content.getBoundingClientRect().top;
    this.scroller?.scrollTo({ y: Math.max(0, scrolled + shift), animated: false });
  }
}

export const FieldTrackerContext = createContext<FieldTracker>(new FieldTracker());
