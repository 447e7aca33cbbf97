.keyHint {
  min-width: 20px;
  margin-left: 8px;
  padding: 1px 5px 0;
  border: 1px solid color-mix(in srgb, currentColor 40%, transparent);
  border-radius: 6px;
  font: 500 12px/17px var(--mantine-font-family);
  text-align: center;
  white-space: nowrap;

  @media (hover: none), (max-width: 48em) {
    display: none;
  }
}
