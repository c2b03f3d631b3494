import { Fragment, useEffect, useImperativeHandle, useRef, useState, type CSSProperties } from 'react';
import { space } from '../../theme';
import { NEAR_END, type ThreadScrollerProps } from './threadScrollerProps';

const ROWS_AT_A_TIME = 12;

/**
 * A browser keeps a reversed column at its end, and anchors what is in view, by itself. Unlike an
 * inverted list, this also keeps the page in reading order for selection and screen readers.
 */
export function ThreadScroller({
  rows,
  renderRow,
  top,
  onNearTop,
  onNearEndChange,
  ref,
}: ThreadScrollerProps) {
  const scroller = useRef<HTMLDivElement>(null);
  const [oldestDrawnId, setOldestDrawnId] = useState(() => rows.slice(0, ROWS_AT_A_TIME).at(-1)?.message.id);
  const drawnCount = rows.findIndex(({ message }) => message.id === oldestDrawnId) + 1 || rows.length;
  useImperativeHandle(ref, () => ({ scrollToEnd: () => scroller.current?.scrollTo({ top: 0 }) }));

  function handleScroll(): void {
    if (!scroller.current) return;
    // In a reversed column, scrollTop is 0 at the end and negative above it.
    const { scrollTop, scrollHeight, clientHeight } = scroller.current;
    onNearEndChange(-scrollTop < NEAR_END);
    if (scrollHeight + scrollTop > 2 * clientHeight) return;
    if (drawnCount === rows.length) onNearTop();
    else setOldestDrawnId(rows.slice(0, drawnCount + ROWS_AT_A_TIME).at(-1)?.message.id);
  }

  // After the paint, so that drawing the rows above the fold does not hold up the first ones.
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => (timer = setTimeout(handleScroll)));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  });

  return (
    <div
      ref={scroller}
      role="region"
      aria-label="Messages"
      tabIndex={0}
      onScroll={handleScroll}
      style={SCROLLER}
    >
      <div style={CONTENT}>
        <div style={TOP}>{top}</div>
        {rows
          .slice(0, drawnCount)
          .reverse()
          .map((row) => (
            <Fragment key={row.message.id}>{renderRow(row)}</Fragment>
          ))}
      </div>
    </div>
  );
}

const SCROLLER: CSSProperties = {
  display: 'flex',
  flex: '1 1 0',
  flexDirection: 'column-reverse',
  overflow: 'hidden auto',
};
/** It stays above whatever loads, so the view must not hold on to it, nor shift when it empties. */
const TOP: CSSProperties = { overflowAnchor: 'none', height: space.lg };
const CONTENT: CSSProperties = { flexShrink: 0, paddingBlock: space.md };
