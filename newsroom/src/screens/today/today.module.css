.banner {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 20px;
  padding: 20px;
  border-radius: var(--mantine-radius-lg);
  background: var(--bannerColor);
  color: var(--onBannerColor);

  & :focus-visible {
    outline-color: var(--onBannerColor);
  }
}

.segment {
  flex: 1;
  height: 6px;
  border-radius: 3px;
  background: currentColor;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 6px 12px 6px 16px;
  border-top: 1px solid var(--hairline);
  color: inherit;
  text-decoration: none;

  &:hover,
  &:active {
    background: var(--fill);
  }

  &:focus-visible {
    border-radius: var(--mantine-radius-lg);
    outline: 2px solid var(--accent);
    outline-offset: -2px;
  }
}

.bars {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  align-items: end;
  gap: 6px;
  text-align: center;
}

.bar {
  min-height: 2px;
  border-radius: 4px 4px 1px 1px;
  background: color-mix(in srgb, var(--accent) 55%, var(--card));

  &:last-child {
    background: var(--accent);
  }
}

.chart {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: end;
  gap: 8px 16px;
  padding: 0 16px 12px;
}
