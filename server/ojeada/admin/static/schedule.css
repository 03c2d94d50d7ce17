.summary {
  align-items: center;
  border-radius: 20px;
  display: flex;
  flex-wrap: wrap;
  gap: 24px;
  justify-content: space-between;
  padding: clamp(20px, 3vw, 32px);

  .stack {
    gap: 8px;
  }
}

.coverage {
  display: flex;
  gap: 4px;
  margin-top: 8px;

  span {
    background: rgb(255 255 255 / 22%);
    border-radius: 4px;
    flex: 1;
    height: 8px;
  }

  .filled {
    background: var(--white);
  }
}

.days {
  display: grid;
  gap: 12px;
  grid-auto-rows: 1fr;
  grid-template-columns: repeat(auto-fill, minmax(max(130px, (100% - 73px) / 7), 1fr));
}

.day {
  display: flex;
  flex-direction: column;
  height: 100%;
  min-height: 180px;
  position: relative;

  img {
    aspect-ratio: 1;
    object-fit: cover;
    width: 100%;
  }

  time {
    background: var(--surface);
    border-radius: 12px;
    font-size: 0.8125rem;
    font-weight: 800;
    left: 8px;
    padding: 4px 10px;
    position: absolute;
    top: 8px;
  }

  &.empty time {
    background: none;
    left: 7px;
    top: 7px;
  }

  strong {
    padding: 12px 12px 4px;
  }

  strong + span {
    font-size: 0.8125rem;
    margin-top: auto;
    padding: 0 12px 12px;
  }

  &:not(.empty) {
    transition:
      translate 150ms,
      border-color 150ms;
  }

  &:not(.empty):hover {
    border-color: var(--accent);
    translate: 0 -2px;
  }
}

.days [aria-current] .day time {
  background: var(--primary);
  color: var(--on-primary);
}
