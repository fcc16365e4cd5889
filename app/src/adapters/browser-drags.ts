/** Entering a child comes before leaving its parent, so the two are counted. */
const DEPTH_AFTER = { dragenter: 1, dragover: 0, dragleave: -1, drop: -Infinity };

interface DragListener {
  /** Until the drop a browser tells only the types of what is dragged. */
  accepts(data: DataTransfer): boolean;
  onHover(hovering: boolean): void;
  /** Hears each event of an accepted drag. Only the drop has files. */
  onEvent(event: DragEvent, dropped: readonly File[]): void;
}

/** Makes the whole page a target for drags, in place of the browser opening what is dropped. */
export function listenForDrags(
  { accepts, onHover, onEvent }: DragListener,
  options: AddEventListenerOptions,
): void {
  let depth = 0;
  for (const type of ['dragenter', 'dragover', 'dragleave', 'drop'] as const) {
    const listener = (event: DragEvent): void => {
      const data = event.dataTransfer;
      if (!data || !accepts(data)) return;
      depth = Math.max(0, depth + DEPTH_AFTER[type]);
      onHover(depth > 0);
      event.preventDefault();
      onEvent(event, type === 'drop' ? [...data.files] : []);
    };
    document.addEventListener(type, listener, options);
  }
}
