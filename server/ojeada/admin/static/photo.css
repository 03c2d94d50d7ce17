/* The upload, editor and preview pages. */

.steps {
  color: var(--text-muted);
  counter-reset: step;
  display: flex;
  flex-wrap: wrap;
  font-size: 0.875rem;
  font-weight: 800;
  gap: 8px 20px;

  li::before {
    background: var(--surface-muted);
    border-radius: 50%;
    content: counter(step);
    counter-increment: step;
    display: inline-block;
    line-height: 26px;
    margin-right: 8px;
    text-align: center;
    width: 26px;
  }

  [aria-current] {
    color: var(--text);
  }

  [aria-current]::before {
    background: var(--primary);
    color: var(--on-primary);
  }
}

.drop-zone {
  min-height: 55vh;
  padding: 20px;
  position: relative;

  strong {
    font-size: 1.25rem;
  }

  /* Covers the zone, so that the browser handles both clicks and drops. */
  input {
    cursor: pointer;
    height: 100%;
    inset: 0;
    opacity: 0;
    position: absolute;
    width: 100%;
  }
}

#upload > .button {
  align-self: center;
}

.workspace {
  align-items: start;
  display: grid;
  gap: 20px;
  grid-template-columns: minmax(0, 1fr);
}

.stage {
  padding: 0 20px 20px;
}

.toolbar {
  align-items: center;
  display: flex;
  gap: 8px;
  justify-content: space-between;
  /* A fixed height keeps the photo still when the drawing tools appear. */
  height: 68px;

  .row {
    flex: none;
    gap: 0;
  }
}

.photo {
  margin-inline: auto;
  position: relative;
  user-select: none;
  width: fit-content;

  img {
    border-radius: 12px;
    display: block;
    height: auto;
    max-height: max(320px, 100vh - 260px);
    max-width: 100%;
    width: auto;
  }

  > svg {
    height: 100%;
    inset: 0;
    overflow: visible;
    position: absolute;
    width: 100%;
  }

  polygon,
  polyline {
    stroke-linejoin: round;
    vector-effect: non-scaling-stroke;
  }
}

.hotspot {
  cursor: pointer;
  fill: transparent;
  stroke: transparent;
  stroke-width: 3px;
  transition:
    fill 150ms,
    stroke 150ms;

  &.selected {
    fill: color-mix(in srgb, var(--accent) 30%, transparent);
    stroke: var(--white);
  }
}

.marker {
  background: var(--accent);
  border: 3px solid var(--white);
  border-radius: 50%;
  box-shadow: var(--shadow);
  height: 16px;
  pointer-events: none;
  position: absolute;
  translate: -50% -50%;
  width: 16px;

  span {
    background: var(--white);
    border-radius: 14px;
    bottom: 18px;
    box-shadow: var(--shadow);
    color: var(--ink);
    font-size: 0.875rem;
    font-weight: 800;
    left: 50%;
    padding: 4px 10px;
    position: absolute;
    translate: -50%;
    white-space: nowrap;
  }

  &.selected {
    z-index: 1;
  }

  &:not(.selected) span {
    display: none;
  }
}

.words li {
  display: flex;
  gap: 12px;
  justify-content: space-between;
  outline-offset: -3px;
  padding: 14px 20px;

  & + li {
    border-top: 1px solid var(--border);
  }

  &.selected {
    background: var(--primary-tint);
  }
}

@media (width < 640px) {
  .stage {
    padding: 0 8px 8px;
  }

  .toolbar {
    flex-direction: column;
    font-size: 0.8125rem;
    gap: 0;
    height: 96px;
    justify-content: center;
    text-align: center;

    .button {
      padding: 0 10px;
    }
  }
}

@media (width >= 960px) {
  .workspace {
    grid-template-columns: minmax(0, 1fr) 440px;
  }

  .stage {
    position: sticky;
    top: 20px;
  }
}
