html:has(.viewer[open]) {
  overflow: hidden;
}

.viewer[open] {
  display: grid;
  grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr);
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  overflow: hidden;
  border: 0;
  background: var(--stage);
  color: var(--on-media);
  animation: fade-in 160ms;
}

.viewer-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 12px 16px;
  font-size: 0.875rem;
  font-weight: 700;
  text-align: center;
}

.viewer-steps {
  justify-self: center;
  width: min(100%, 430px);
}

.viewer [aria-disabled='true'] {
  opacity: 0.35;
  cursor: default;
}

.viewer.single .pill,
.viewer.single .viewer-steps button {
  visibility: hidden;
}

.viewer-stage {
  display: flex;
}

.viewer-stage img,
.viewer-stage video {
  width: 100%;
  height: 100%;
  background: center / contain no-repeat;
  color: transparent;
  object-fit: contain;
}

.viewer-stage p {
  margin: auto;
  padding: 20px;
  text-align: center;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}
