// A vertical pager driven by touch, mouse drag, wheel and arrow keys. Like the native pager, it
// mounts every child, paints only those on screen, and moves without a React render.
import { Children, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import './Pager.css';

const DRAG_START_DISTANCE = 10;
const PAGE_TURN_DISTANCE = 50;
// A trackpad sends a burst of wheel events for one gesture.
const WHEEL_BURST_GAP_MS = 80;
const WHEEL_REPEAT_MS = 900;
const STEPS_BY_KEY = { ArrowDown: 1, PageDown: 1, ArrowUp: -1, PageUp: -1 };

/** Moves the attribute `name` to the page at `index`, if there is one. */
function markPage(track, name, index) {
  const markedPage = track.querySelector(`:scope > [${name}]`);
  if (markedPage === track.children[index]) return;
  markedPage?.removeAttribute(name);
  track.children[index]?.setAttribute(name, '');
}

function moveTrack(track, index, dragOffset = 0) {
  markPage(track, 'data-current', index);
  markPage(track, 'data-entering', index - Math.sign(dragOffset));
  track.style.transform = `translateY(calc(${-index * 100}% + ${dragOffset}px))`;
  track.style.transition = dragOffset === 0 ? '' : 'none';
}

export default function Pager({ ref, initialIndex, onIndexChange, children }) {
  const trackRef = useRef(null);
  const indexRef = useRef(initialIndex);
  const dragRef = useRef({ startY: null, hasMoved: false });
  const wheelRef = useRef({ lastEventMs: -Infinity, lastTurnMs: -Infinity });
  const lastIndex = Children.count(children) - 1;

  function setPage(newIndex) {
    if (newIndex < 0 || newIndex > lastIndex) return;
    indexRef.current = newIndex;
    moveTrack(trackRef.current, newIndex);
    onIndexChange(newIndex);
  }
  const turnPage = (step) => setPage(indexRef.current + step);
  useImperativeHandle(ref, () => ({ setPage }));

  const handleKeyDown = useEffectEvent((event) => {
    const isCovered = trackRef.current.closest('[aria-hidden="true"]');
    if (STEPS_BY_KEY[event.key] && !isCovered) turnPage(STEPS_BY_KEY[event.key]);
  });

  const handlePointerMove = useEffectEvent((event) => {
    const drag = dragRef.current;
    if (drag.startY === null) return;
    const offset = event.clientY - drag.startY;
    drag.hasMoved ||= Math.abs(offset) > DRAG_START_DISTANCE;
    const isPastEdge = indexRef.current === (offset > 0 ? 0 : lastIndex);
    if (drag.hasMoved) moveTrack(trackRef.current, indexRef.current, isPastEdge ? 0 : offset);
  });

  const handlePointerEnd = useEffectEvent((event) => {
    const drag = dragRef.current;
    if (drag.startY === null) return;
    const offset = event.clientY - drag.startY;
    drag.startY = null;
    moveTrack(trackRef.current, indexRef.current);
    const isPageTurn = event.type === 'pointerup' && Math.abs(offset) > PAGE_TURN_DISTANCE;
    if (isPageTurn) turnPage(-Math.sign(offset));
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
    turnPage(Math.sign(deltaY));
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
      data-testid="pager"
      className="pager"
      onPointerDown={startDrag}
      onClickCapture={suppressClickAfterDrag}
      onWheel={handleWheel}
    >
      <div
        ref={trackRef}
        className="pager-track"
        style={{ transform: `translateY(${-initialIndex * 100}%)` }}
      >
        {Children.map(children, (page, index) => (
          <div
            data-current={index === initialIndex ? '' : undefined}
            className="pager-page"
            style={{ top: `${index * 100}%` }}
          >
            {page}
          </div>
        ))}
      </div>
    </div>
  );
}
