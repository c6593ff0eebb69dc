/* Sizes follow the viewport, because a projector is read from across the room. */
.wall {
  --panel-size: 22vw;
  --margin: 4vmin;
  position: fixed;
  inset: 0;
  overflow: hidden;
}

.slide,
.wall-message,
.slide canvas {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.slide,
.wall-message {
  display: flex;
  align-items: center;
  justify-content: center;
  padding: var(--margin);
  padding-right: var(--panel-size);
}

.slide {
  background: var(--canvas);
  animation: fade-in 900ms;
}

.slide canvas {
  opacity: 0.38;
}

/* Fits the photo's own box to the stage, so that its corners can be rounded. */
.slide img {
  --stage-width: calc(100vw - var(--panel-size) - var(--margin));
  --stage-height: calc(100vh - 2 * var(--margin));
  position: relative;
  width: min(var(--stage-width), var(--stage-height) * var(--aspect-ratio));
  border-radius: 3.5vmin;
  animation: settle 1400ms cubic-bezier(0.2, 0.8, 0.2, 1);
}

.wall-message {
  font-size: 6vmin;
  font-weight: 900;
  line-height: 1.1;
  letter-spacing: -0.035em;
  text-align: center;
  text-wrap: balance;
}

.slides:not(:empty) + .wall-message {
  display: none;
}

.wall-panel {
  position: absolute;
  inset: 0 0 0 auto;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: 3vmin;
  width: var(--panel-size);
  padding: var(--margin);
}

.wall-heading {
  min-height: 0;
  overflow: hidden;
}

.wall .wordmark {
  margin-bottom: 1em;
  font-size: max(0.875rem, 1.2vmax);
}

.wall h1 {
  padding-bottom: 0.15em;
  font-size: max(0.875rem, min(2.4vmax, 4vw));
}

.wall-invite {
  flex: none;
  font-size: max(0.75rem, 1.25vmax);
  font-weight: 800;
  line-height: 1.3;
  text-align: center;
}

.wall-invite img {
  display: block;
  width: 100%;
  margin-bottom: 0.8em;
  border-radius: 10%;
}

.wall-invite span {
  display: block;
  margin-top: 0.2em;
  color: var(--on-media-secondary);
  font-weight: 500;
  letter-spacing: 0.14em;
}

.wall-controls {
  position: absolute;
  top: 16px;
  left: 16px;
  display: flex;
  flex-direction: row-reverse;
  align-items: center;
  gap: 8px;
}

.wall-controls button {
  background: var(--glass);
}

:fullscreen .wall {
  cursor: none;
}

:fullscreen .wall-controls button {
  display: none;
}

@media (orientation: portrait) {
  .wall {
    --panel-size: 28vh;
  }

  .slide,
  .wall-message {
    padding: var(--margin) var(--margin) var(--panel-size);
  }

  .slide img {
    --stage-width: calc(100vw - 2 * var(--margin));
    --stage-height: calc(100vh - var(--panel-size) - var(--margin));
  }

  .wall-panel {
    inset: auto 0 0;
    flex-direction: row;
    align-items: end;
    width: auto;
  }

  .wall-invite {
    width: 19vh;
  }
}

@keyframes settle {
  from {
    transform: scale(0.96);
  }
}
