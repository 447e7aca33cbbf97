/* One height and one look for Mantine's controls, through its static class names. */
:root {
  --controlSize: 40px;
}

.mantine-Button-root {
  --button-height-sm: var(--controlSize);
}

.mantine-Input-wrapper {
  --input-height-sm: var(--controlSize);
}

/* Safari on iPhone zooms the page when a field with smaller text takes the focus. */
.mantine-Input-input {
  font-size: 16px;

  &:focus {
    box-shadow: 0 0 0 1px var(--input-bd);
  }
}

.mantine-Textarea-input {
  padding-block: 7px;
}

.mantine-Checkbox-input:not(:checked),
.mantine-Radio-radio:not(:checked) {
  border-color: var(--muted);
}

.mantine-InputWrapper-label {
  margin-bottom: 2px;
  font-weight: 500;
}

.mantine-Tabs-list {
  flex-wrap: nowrap;
  margin-bottom: var(--mantine-spacing-md);
  overflow-x: auto;
}

.mantine-Tabs-tab {
  flex: none;
  min-height: 44px;
  padding: 0 clamp(10px, 2vw, 16px);
  color: var(--secondary);
  font-weight: 500;

  &[data-active] {
    color: var(--accent);
  }

  &:focus-visible {
    outline-offset: -2px;
  }
}

.mantine-Chip-root {
  --chip-size-sm: var(--controlSize);
}

.mantine-Chip-label {
  font-weight: 500;
}

.mantine-Modal-title {
  font-size: var(--mantine-font-size-lg);
  font-weight: 700;
  line-height: 1.4;
  overflow-wrap: anywhere;
}

.mantine-Modal-header {
  padding-block: 8px;
}

.mantine-Modal-header,
.mantine-Modal-content {
  background: var(--card);
}

.mantine-Tooltip-tooltip {
  background: var(--text);
  color: var(--page);
}

@media (any-pointer: coarse) {
  :root {
    --controlSize: 44px;
  }

  .mantine-Button-root,
  .mantine-ActionIcon-root,
  .mantine-CloseButton-root,
  .mantine-NavLink-root,
  .mantine-Menu-item {
    min-width: var(--controlSize);
    min-height: var(--controlSize);
  }

  /* The label is the touch target of a checkbox or a radio button. */
  .mantine-Checkbox-label,
  .mantine-Radio-label {
    min-width: var(--controlSize);
    padding-block: 12px;
  }

  .mantine-Checkbox-inner,
  .mantine-Radio-inner {
    margin-top: 12px;
  }

  .mantine-Checkbox-description,
  .mantine-Radio-description {
    margin-top: -8px;
    pointer-events: none;
  }
}
