/* Soft lights over the brand's blue, for an event without a picture. */
.cover,
.wall {
  background:
    radial-gradient(circle at 82% 18%, #ffffff1c 16vmin, transparent 16.1vmin),
    radial-gradient(circle at 64% 34%, #ffffff14 9vmin, transparent 9.1vmin),
    radial-gradient(circle at 10% 46%, #ffffff10 22vmin, transparent 22.1vmin),
    linear-gradient(200deg, #38bdf8 -20%, var(--accent) 35%, #1e1b4b) var(--accent);
  color: var(--on-media);
}

.cover {
  position: relative;
  isolation: isolate;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  overflow: hidden;
}

.cover > img {
  position: absolute;
  z-index: -1;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.cover > .wordmark {
  align-self: start;
  margin: 16px 20px;
  padding: 7px 14px 7px 8px;
  border-radius: 15px;
  background: var(--glass);
  font-size: 1rem;
}

.cover-text {
  display: grid;
  justify-items: start;
  gap: 8px;
  padding: 96px 20px 60px;
  background: linear-gradient(transparent, #02061773 96px, #020617d9);
}

.cover h1 {
  max-width: 26ch;
  font-size: clamp(2rem, 1.4rem + 3.6vw, 4.75rem);
}

.cover h1.long {
  max-width: 32ch;
  font-size: clamp(1.5rem, 1rem + 2.8vw, 3.5rem);
}

.cover .button {
  margin-top: 8px;
  padding-left: 20px;
}

@media (min-width: 900px) {
  .cover {
    border-radius: 40px;
  }

  .cover > .wordmark {
    margin: 32px 48px;
  }

  .cover-text {
    padding: 120px 48px 48px;
    font-size: 1.125rem;
  }
}
