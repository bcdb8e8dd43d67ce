import { useEffect, useRef, useState } from 'react';

export const INTERACTION_TIMEOUT_MS = 1500;

/** Keeps every row at its index. Removed rows stay with `isRemoved`, and new items are appended. */
function mergeInPlace(rows, items) {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const rowIds = new Set(rows.map(({ id }) => id));
  return [
    ...rows.map((row) => itemsById.get(row.id) ?? { ...row, isRemoved: true }),
    ...items.filter(({ id }) => !rowIds.has(id)),
  ];
}

/**
 * Freezes the order of a live list from the start of a touch, scroll or mouse movement until
 * INTERACTION_TIMEOUT_MS after its end. Spread `listProps` on the FlashList. `items`
 * must keep its identity between renders.
 */
export function useStableRows(items) {
  const [frozen, setFrozen] = useState(null);
  const timerRef = useRef(null);
  const isTouchingRef = useRef(false);

  if (frozen && frozen.items !== items)
    setFrozen({ items, rows: mergeInPlace(frozen.rows, items) });

  useEffect(() => () => clearTimeout(timerRef.current), []);

  function unfreezeRows() {
    setFrozen(null);
  }

  function freezeRows() {
    setFrozen((current) => current ?? { items, rows: items });
    clearTimeout(timerRef.current);
    if (!isTouchingRef.current) timerRef.current = setTimeout(unfreezeRows, INTERACTION_TIMEOUT_MS);
  }

  function startTouch() {
    isTouchingRef.current = true;
    freezeRows();
  }

  function endTouch() {
    isTouchingRef.current = false;
    freezeRows();
  }

  return {
    rows: frozen?.rows ?? items,
    unfreezeRows,
    listProps: {
      onTouchStart: startTouch,
      onTouchEnd: endTouch,
      onTouchCancel: endTouch,
      onPointerMove: freezeRows,
      // Android cancels a touch when it becomes a scroll, so the drag events continue it.
      onScrollBeginDrag: startTouch,
      onScrollEndDrag: endTouch,
      onScroll: freezeRows,
    },
  };
}
