.card-page {
  display: grid;
  grid-template-columns: minmax(0, 420px);
  place-content: center;
  gap: 24px;
  min-height: 100svh;
  padding: 24px 20px;
  background: var(--block);
}

.table-card {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 40px 24px 32px;
  border-radius: 32px;
  background: var(--canvas);
  box-shadow: 0 12px 48px #02061714;
  color: var(--text);
  text-align: center;
}

.table-card .kicker {
  margin-bottom: 10px;
  color: var(--accent-text);
}

.table-card h1 {
  font-size: 2rem;
}

.table-card h1.long {
  font-size: 16pt;
}

.table-card img {
  width: min(100%, 280px);
  aspect-ratio: 1;
}

.table-card .instruction {
  font-size: 1.1875rem;
  font-weight: 900;
  letter-spacing: -0.02em;
}

.table-card .wordmark {
  margin-top: 16px;
  font-size: 0.9375rem;
}

.card-actions {
  display: grid;
  gap: 10px;
  text-align: center;
}

.print-copies {
  display: none;
}

@page {
  margin: 10mm;
}

/* Two rows of two fit the printable area of both A4 and Letter. */
@media print {
  .card-page {
    grid-template: repeat(2, 128mm) / repeat(2, 94mm);
    gap: 0;
    min-height: 0;
    padding: 0;
    background: none;
  }

  .print-copies {
    display: contents;
  }

  .card-actions {
    display: none;
  }

  .table-card {
    gap: 0;
    padding: 6mm;
    border: 0.2mm dashed var(--track);
    border-radius: 0;
    box-shadow: none;
  }

  .table-card h1 {
    font-size: 22pt;
  }

  .table-card img {
    width: 56mm;
    min-height: 36mm;
  }
}
