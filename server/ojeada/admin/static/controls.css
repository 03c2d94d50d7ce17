.card {
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 20px;
  overflow: clip;
}

.card.narrow {
  margin: 8vh auto;
  width: min(420px, 100%);
}

.card.empty {
  align-items: center;
  background: none;
  border: 2px dashed var(--border-strong);
  display: flex;
  flex-direction: column;
  gap: 8px;
  justify-content: center;
  text-align: center;
  transition:
    background 150ms,
    border-color 150ms;

  &:hover,
  &:focus-within {
    background: var(--primary-tint);
    border-color: var(--accent);
  }
}

dialog.card.narrow {
  color: inherit;
  margin: auto;
  padding: 0;

  &::backdrop {
    background: rgb(11 18 32 / 60%);
  }
}

.hero {
  background: linear-gradient(135deg, var(--hero), var(--hero-deep));
  color: var(--white);
  display: grid;
  gap: 4px;
  padding: 24px 20px;
}

.add-icon {
  --bar: linear-gradient(var(--primary) 0 0) center no-repeat;
  background: var(--bar), var(--bar), var(--primary-tint);
  background-size:
    16px 3px,
    3px 16px,
    auto;
  border-radius: 50%;
  height: 48px;
  width: 48px;
}

.badge {
  background: var(--primary-tint);
  border-radius: 12px;
  color: var(--primary);
  font-size: 0.8125rem;
  padding: 2px 10px;
}

.banner {
  border-radius: 16px;
  font-weight: 800;
  padding: 12px 16px;

  &:empty {
    display: none;
  }

  &.success {
    background: var(--primary-tint);
    color: var(--primary);
  }

  &.danger {
    background: var(--danger-tint);
    color: var(--danger);
  }
}

.button {
  align-items: center;
  background: var(--surface-muted);
  border: 0;
  border-radius: 16px;
  color: var(--text);
  cursor: pointer;
  display: inline-flex;
  font: inherit;
  font-weight: 800;
  justify-content: center;
  min-height: 44px;
  padding: 0 16px;
  transition:
    translate 150ms,
    box-shadow 150ms,
    background 150ms;
  white-space: nowrap;

  &:hover {
    background: var(--border);
  }

  &:disabled {
    opacity: 0.45;
    pointer-events: none;
  }

  &.danger {
    background: var(--danger-tint);
    color: var(--danger);
  }

  &.quiet:not(:hover) {
    background: none;
  }

  &.primary,
  &.inverse {
    box-shadow: 0 4px 0 var(--edge);
    font-size: 1.0625rem;
    min-height: 50px;
    padding: 0 24px;
  }

  &.primary {
    --edge: var(--primary-edge);
    background: var(--primary);
    color: var(--on-primary);
  }

  &.inverse {
    --edge: rgb(0 0 0 / 25%);
    background: var(--white);
    color: var(--hero);
  }

  &:active {
    box-shadow: none;
    translate: 0 3px;
  }
}

.field {
  min-width: 0;

  label {
    color: var(--text-muted);
    display: grid;
    font-size: 0.8125rem;
    font-weight: 800;
    gap: 4px;
  }

  input {
    background: var(--surface);
    border: 2px solid var(--border-strong);
    border-radius: 12px;
    color: var(--text);
    font:
      600 1rem Nunito,
      sans-serif;
    height: 44px;
    min-width: 0;
    padding: 0 12px;
    width: 100%;

    &[aria-invalid] {
      border-color: var(--danger);
    }

    &:focus-visible {
      --focus-color: var(--primary);
      border-color: var(--focus-color);
      outline: 1px solid var(--focus-color);
      outline-offset: 0;
    }

    &[aria-invalid]:focus-visible {
      --focus-color: var(--danger);
    }
  }
}

.field-error {
  color: var(--danger);
  font-size: 0.8125rem;
  font-weight: 800;
  margin-top: 4px;
}
