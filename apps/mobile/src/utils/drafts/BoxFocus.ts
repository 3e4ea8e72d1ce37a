import type { TextInput } from 'react-native';

/** Moves the focus between the editor's boxes, also to rows that the list has not drawn yet. */
export class BoxFocus {
  /** The box that had the focus last. */
  current: string | null = null;
  /** Set by the list: brings a row into view, clear of the keyboard. */
  reveal: (id: string) => Promise<void> | void = () => {};
  /** Set by the list: the ids of the rows that it shows, in order. */
  order: readonly string[] = [];

  private readonly boxes = new Map<string, TextInput>();
  private awaited: string | null = null;

  /** The `ref` of a box. */
  attach(id: string, box: TextInput | null) {
    if (!box) return;
    this.boxes.set(id, box);
    if (this.awaited === id) setTimeout(() => this.take(id));
    return () => void (this.boxes.get(id) === box && this.boxes.delete(id));
  }

  /** A box got the focus, perhaps by a tap, which outranks a move that is still under way. */
  noticeFocus(id: string) {
    this.current = id;
    if (this.awaited !== id) this.awaited = null;
  }

  /** The list may draw the row more than once on its way there, so the box is awaited until it arrives. */
  focus(id: string) {
    this.awaited = id;
    this.take(id);
    void Promise.resolve(this.reveal(id)).then(() => this.take(id, true));
  }

  /** Goes to the next row that wants an answer, round to the top if need be, or puts the keypad away. */
  advance(fromId: string, wantsAnswer: (id: string) => boolean) {
    const at = this.order.indexOf(fromId);
    const next = [
      ...this.order.slice(at + 1),
      ...this.order.slice(0, Math.max(at, 0)),
    ].find(wantsAnswer);
    if (next) this.focus(next);
    else {
      this.awaited = null;
      this.boxes.get(fromId)?.blur();
    }
  }

  private take(id: string, hasArrived = false) {
    const box = this.boxes.get(id);
    if (!box || this.awaited !== id) return;
    if (hasArrived) this.awaited = null;
    box.focus();
  }
}
