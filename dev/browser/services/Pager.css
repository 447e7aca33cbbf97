.pager {
  flex: 1;
  min-height: 0;
  position: relative;
  overflow: clip;
  touch-action: none;
  user-select: none;
}

.pager-track {
  position: absolute;
  inset: 0;
  will-change: transform;
  transition: transform 220ms ease-out;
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
