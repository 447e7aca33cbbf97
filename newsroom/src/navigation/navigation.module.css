.menuLink {
  padding-block: 4px;
  border-radius: var(--mantine-radius-md);
  font-weight: 500;

  &:focus-visible {
    outline-offset: -2px;
  }
}

/* A closed menu only slides off screen, where its links would still take the focus. */
.closedMenu {
  @media (width < 48em) {
    visibility: hidden;
  }
}

.skipButton:not(:focus) {
  position: absolute;
  top: -100px;
}

.main {
  outline: none;
}
