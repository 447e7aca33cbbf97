// A vertical pager driven by touch, mouse drag, wheel and arrow keys.
import {
  Children,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';

const DRAG_START_DISTANCE = 10;
const PAGE_TURN_DISTANCE = 50;
// A trackpad sends a burst of wheel events for one gesture.
const WHEEL_BURST_GAP_MS = 80;
const WHEEL_REPEAT_MS = 900;
const STEPS_BY_KEY = { ArrowDown: 1, PageDown: 1, ArrowUp: -1, PageUp: -1 };
const PAGE_STYLE = { height: '100%', contain: 'strict' };

export default function Pager({ ref, initialIndex, onIndexChange, children }) {
  const [index, setIndex] = useState(initialIndex);
  const [dragOffset, setDragOffset] = useState(0);
  const viewportRef = useRef(null);
  const dragRef = useRef({ startY: null, hasMoved: false });
  const wheelRef = useRef({ lastEventMs: -Infinity, lastTurnMs: -Infinity });
  // Memoized so that a drag moves the pages without rendering them.
  const pages = useMemo(
    () =>
      Children.map(children, (page, pageIndex) => (
        <div inert={pageIndex !== index} style={PAGE_STYLE}>
          {page}
        </div>
      )),
    [children, index],
  );
  const lastIndex = pages.length - 1;

  function setPage(newIndex) {
    if (newIndex < 0 || newIndex > lastIndex) return;
    setIndex(newIndex);
    onIndexChange(newIndex);
  }
  useImperativeHandle(ref, () => ({ setPage }));

  const handleKeyDown = useEffectEvent((event) => {
    const isCovered = viewportRef.current.closest('[aria-hidden="true"]');
    if (STEPS_BY_KEY[event.key] && !isCovered) setPage(index + STEPS_BY_KEY[event.key]);
  });

  const handlePointerMove = useEffectEvent((event) => {
    const drag = dragRef.current;
    if (drag.startY === null) return;
    const offset = event.clientY - drag.startY;
    drag.hasMoved ||= Math.abs(offset) > DRAG_START_DISTANCE;
    const isPastEdge = offset > 0 ? index === 0 : index === lastIndex;
    if (drag.hasMoved) setDragOffset(isPastEdge ? 0 : offset);
  });

  const handlePointerEnd = useEffectEvent((event) => {
    const drag = dragRef.current;
    if (drag.startY === null) return;
    const offset = event.clientY - drag.startY;
    drag.startY = null;
    setDragOffset(0);
    const isPageTurn = event.type === 'pointerup' && Math.abs(offset) > PAGE_TURN_DISTANCE;
    if (isPageTurn) setPage(index - Math.sign(offset));
  });

  useEffect(() => {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener('keydown', (event) => handleKeyDown(event), options);
    window.addEventListener('pointermove', (event) => handlePointerMove(event), options);
    window.addEventListener('pointerup', (event) => handlePointerEnd(event), options);
    window.addEventListener('pointercancel', (event) => handlePointerEnd(event), options);
    return () => controller.abort();
  }, []);

  function handleWheel({ deltaY, timeStamp }) {
    const wheel = wheelRef.current;
    const isNewGesture =
      timeStamp - wheel.lastEventMs > WHEEL_BURST_GAP_MS ||
      timeStamp - wheel.lastTurnMs > WHEEL_REPEAT_MS;
    wheel.lastEventMs = timeStamp;
    if (!isNewGesture || deltaY === 0) return;
    wheel.lastTurnMs = timeStamp;
    setPage(index + Math.sign(deltaY));
  }

  function startDrag(event) {
    dragRef.current = { startY: event.clientY, hasMoved: false };
  }

  // The browser follows a mouse drag with a click, which would open the card.
  function suppressClickAfterDrag(event) {
    if (dragRef.current.hasMoved && event.detail > 0) event.stopPropagation();
  }

  return (
    <div
      ref={viewportRef}
      data-testid="pager"
      style={{
        flex: 1,
        minHeight: 0,
        position: 'relative',
        overflow: 'clip',
        touchAction: 'none',
        userSelect: 'none',
      }}
      onPointerDown={startDrag}
      onClickCapture={suppressClickAfterDrag}
      onWheel={handleWheel}
    >
      <div
        style={{
          position: 'absolute',
          inset: 0,
          willChange: 'transform',
          transform: `translateY(calc(${-index * 100}% + ${dragOffset}px))`,
          transition: dragOffset === 0 ? 'transform 220ms ease-out' : 'none',
        }}
      >
        {pages}
      </div>
    </div>
  );
}
