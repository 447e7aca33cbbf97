.pager {
  --turn-duration: 220ms;
  flex: 1;
  min-height: 0;
  position: relative;
  contain: strict;
  touch-action: none;
  user-select: none;
}

.pager-track {
  height: 100%;
  contain: size layout;
  will-change: transform;
  transition: transform var(--turn-duration) ease-out;
}

.pager-page {
  position: absolute;
  width: 100%;
  height: 100%;
  contain: strict;
}

.pager-page:empty {
  display: none;
}

/* The delay lets a page slide out first. */
.pager-page:not([data-current], [data-entering]) {
  visibility: hidden;
  transition: visibility 0s var(--turn-duration);
}
