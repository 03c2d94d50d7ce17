/* Keeps a focused field clear of the sticky buttons. */
html {
  scroll-padding-bottom: 140px;
}

.details {
  display: grid;
  gap: 12px;
}

.objects {
  display: grid;
  gap: 4px;
  margin-inline: -12px;

  &:not(:has(li)),
  &:has(li) + .no-objects {
    display: none;
  }
}

.object {
  border-radius: 16px;
  display: grid;
  gap: 0 8px;
  grid-template-columns: 26px 1fr 1fr;
  padding: 8px 12px 0;

  &.selected {
    background: var(--primary-tint);
  }

  > .field-error,
  .object-actions {
    grid-column: 2 / -1;
  }
}

.object-actions {
  display: flex;
  font-size: 0.8125rem;
  justify-content: space-between;

  .button {
    padding: 0 4px;
  }

  .button:hover {
    background: none;
    text-decoration: underline;
  }
}

.number {
  background: var(--hero);
  border-radius: 50%;
  color: var(--white);
  font-size: 0.8125rem;
  font-weight: 800;
  height: 26px;
  line-height: 26px;
  margin-top: 31px;
  text-align: center;
}

#editor .actions {
  background: var(--background);
  bottom: 0;
  margin-top: -12px;
  padding-block: 12px 16px;
  position: sticky;
}

#canvas {
  cursor: crosshair;
  filter: drop-shadow(0 0 1px rgb(0 0 0 / 70%));

  &:not(:focus-visible) {
    outline: none;
  }

  polygon,
  polyline {
    fill: rgb(255 255 255 / 10%);
    stroke: var(--white);
    stroke-width: 2px;
  }

  .selected,
  polyline {
    fill: color-mix(in srgb, var(--accent) 28%, transparent);
    stroke: var(--accent);
    stroke-width: 3px;
  }

  circle {
    fill: var(--white);
    stroke: var(--hero);
    stroke-width: 2px;
  }

  .vertex,
  .midpoint {
    cursor: move;
  }

  .midpoint:not(:hover) {
    opacity: 0.55;
  }

  .start {
    cursor: pointer;
    fill: var(--accent);
    stroke: var(--white);
  }

  .tag {
    fill: var(--hero);
    stroke: var(--white);
  }

  .cursor {
    fill: none;
    stroke: var(--white);
  }

  &:not(:focus-visible) .cursor {
    display: none;
  }

  text {
    dominant-baseline: central;
    fill: var(--white);
    font-size: 13px;
    font-weight: 800;
    text-anchor: middle;
  }

  .tag,
  .cursor,
  text {
    pointer-events: none;
  }

  /* Dragging a handle must not scroll the page. */
  &:has(.vertex) {
    touch-action: none;
  }
}
