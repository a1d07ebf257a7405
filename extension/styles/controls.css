button,
input,
select {
  min-height: 48px;
  padding: 0 16px;
  border-radius: var(--radius);
  font: inherit;
}

button {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  border: 0;
  background: var(--tint);
  color: var(--ink);
  font-weight: 600;
  cursor: pointer;
  &[type="submit"] {
    background: var(--fill);
    color: white;
  }
  &.text {
    min-height: 44px;
    padding: 0;
    background: none;
    font-size: 14px;
  }
  &:not([aria-disabled="true"]):hover {
    filter: brightness(0.95);
  }
  &:not([aria-disabled="true"]):active {
    opacity: 0.65;
  }
  &[aria-disabled="true"] {
    cursor: progress;
  }
  &[aria-busy="true"]::before {
    content: "";
    width: 14px;
    height: 14px;
    border: 2px solid;
    border-right-color: transparent;
    border-radius: 50%;
    @media (prefers-reduced-motion: no-preference) {
      animation: spin 0.8s linear infinite;
    }
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

input,
select {
  width: 100%;
  border: 1px solid var(--outline);
  background: var(--card);
  color: var(--text);
  &:focus-visible {
    outline-offset: -1px;
  }
  &[aria-invalid="true"] {
    border-color: var(--bad);
    outline-color: var(--bad);
  }
}

select {
  appearance: none;
}

.field {
  position: relative;
  display: grid;
  gap: 6px;
  /* The chevron of a select. */
  &:has(select)::after {
    content: "";
    position: absolute;
    right: 20px;
    bottom: 21px;
    width: 7px;
    height: 7px;
    border: solid var(--muted);
    border-width: 0 2px 2px 0;
    rotate: 45deg;
    pointer-events: none;
  }
}

.field-error {
  color: var(--bad);
  font-size: 14px;
  line-height: 20px;
}

.code {
  font-size: 21px;
  font-weight: 600;
  letter-spacing: 0.3em;
  text-align: center;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  &:empty {
    display: none;
  }
  button {
    min-height: 44px;
    border-radius: 22px;
    font-size: 14px;
  }
}
