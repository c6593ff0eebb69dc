/* Every column count divides the size of a full block. */
.album {
  --columns: 3;
  --tile-inset: 1px;
  max-width: 2200px;
  margin: auto;
}

.album .cover {
  min-height: min(52svh, 620px);
}

.album .cover + * {
  margin-top: -36px;
  border-radius: 36px 36px 0 0;
  background: var(--canvas);
}

.album .notice {
  position: relative;
  max-width: none;
}

.section-links {
  position: sticky;
  z-index: 1;
  top: -8px;
  display: flex;
  gap: 8px;
  padding: 20px 20px 12px;
  overflow-x: auto;
  scrollbar-width: none;
}

.section-links a {
  flex: none;
  max-width: 70vw;
  padding: 0 18px;
  overflow: hidden;
  border-radius: 999px;
  background: var(--placeholder);
  color: var(--text);
  font-size: 0.875rem;
  font-weight: 700;
  line-height: 44px;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.section-links a:hover {
  background: var(--accent-tint);
  color: var(--accent-text);
}

.section {
  position: relative;
  scroll-margin-top: 60px;
}

.section > header {
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 24px 20px 16px;
}

.section-number {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5rem;
  height: 2.5rem;
  border-radius: 50%;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 900;
}

.block {
  display: grid;
  grid-template-columns: repeat(var(--columns), minmax(0, 1fr));
}

/* An unloaded block keeps its height, so the page never jumps. */
.block:empty {
  --rows: calc(var(--item-count) / var(--columns));
  aspect-ratio: var(--columns) / var(--rows);
  background: var(--block);
}

@supports (width: round(up, 1px, 1px)) {
  .block:empty {
    --rows: round(up, var(--item-count) / var(--columns), 1);
  }
}

.tile {
  position: relative;
  aspect-ratio: 1;
  outline-offset: -2px;
}

.tile:focus-visible {
  z-index: 1;
}

.tile img {
  position: absolute;
  inset: var(--tile-inset);
  width: calc(100% - 2 * var(--tile-inset));
  height: calc(100% - 2 * var(--tile-inset));
  background: var(--placeholder);
  color: transparent;
  object-fit: cover;
  transition: opacity 120ms;
}

.tile:hover img {
  opacity: 0.88;
}

.tile .icon {
  position: absolute;
  right: 10px;
  bottom: 10px;
  width: 30px;
  height: 30px;
  padding: 5px;
  border-radius: 50%;
  background: var(--glass);
  color: var(--on-media);
}

.toast {
  position: fixed;
  bottom: 24px;
  left: 50%;
  translate: -50%;
  white-space: nowrap;
}

.album-footer {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 64px 20px;
}

@media (min-width: 600px) {
  .album {
    --columns: 4;
  }
}

@media (min-width: 900px) {
  .album {
    --columns: 5;
    --tile-inset: 4px;
    padding: 20px;
  }

  .album .cover + * {
    margin-top: 0;
    border-radius: 0;
  }

  .section-links,
  .section > header {
    padding-inline: 4px;
  }

  .section + .section {
    margin-top: 24px;
  }

  .section h2 {
    font-size: 1.75rem;
  }

  .tile,
  .tile img {
    border-radius: 20px;
  }
}

@media (min-width: 1300px) {
  .album {
    --columns: 6;
  }
}

@media (min-width: 2000px) {
  .album {
    --columns: 8;
  }
}
