.invite {
  display: grid;
  grid-template: 1fr auto / minmax(0, 1fr);
  min-height: 100svh;
}

.invite-sheet {
  position: relative;
  display: grid;
  gap: 18px;
  margin-top: -36px;
  padding: 28px max(20px, 50% - 260px) 12px;
  border-radius: 36px 36px 0 0;
  background: var(--canvas);
}

.facts {
  display: grid;
  gap: 10px;
  padding: 0;
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.facts li {
  display: flex;
  align-items: center;
  gap: 12px;
}

.facts .icon {
  color: var(--accent-text);
}

.invite-actions {
  display: grid;
  gap: 10px;
  text-align: center;
}

.invite-actions strong {
  color: var(--text);
  letter-spacing: 0.08em;
  user-select: all;
}

.store-links a {
  display: inline-block;
  padding: 12px;
  font-size: 0.875rem;
  font-weight: 700;
}

/* On a small phone, the main button must be visible without scrolling. */
@media (max-height: 700px) and (max-width: 899px) {
  .invite-actions {
    order: -1;
  }
}

@media (min-width: 900px) {
  .invite {
    grid-template: 1fr / minmax(0, 1fr) minmax(440px, 36%);
    padding: 20px 0 20px 20px;
  }

  .invite-sheet {
    align-self: center;
    gap: 32px;
    margin: 0;
    padding: 0 max(48px, 50% - 220px);
  }

  .invite-sheet h2 {
    font-size: 2rem;
    line-height: 1.15;
  }

  .facts {
    gap: 16px;
    font-size: 1rem;
  }
}
