:host {
  --corner: var(--radius-small);

  display: block;
}

ul {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: 8px;

  &.single {
    grid-template-columns: 132px;
  }
}

li {
  position: relative;
  display: grid;
  place-items: center;
  border-radius: var(--corner);
  background: var(--sunken);
  aspect-ratio: 1;
}

.cover {
  grid-area: span 2 / span 2;

  > .tag {
    position: absolute;
    inset: auto auto 8px 8px;
    background: var(--surface);
    color: var(--ink);
  }
}

.only {
  grid-column: 1 / -1;
  height: 132px;
  aspect-ratio: auto;
}

img,
.fill {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  object-fit: cover;
}

.fill {
  display: grid;
  place-content: center;
  justify-items: center;
}

.waiting img {
  opacity: 0.45;
}

.waiting .tag {
  margin-top: 28px;
  font-size: 13px;
}

progress {
  position: relative;
  width: 70%;
  accent-color: var(--terracotta);
}

.add {
  gap: 2px;
  padding-inline: 8px;
  border: 1px dashed var(--terracotta);
  background: var(--terracotta-wash);
  color: var(--terracotta);
  font-size: min(0.8125rem, 15px);
  font-weight: 600;
  line-height: 1.1;
  text-align: center;

  ion-icon {
    font-size: 26px;
  }
}

.icon-button {
  position: absolute;
  inset: -6px -6px auto auto;

  ion-icon {
    padding: 4px;
    border-radius: 50%;
    background: var(--surface);
    box-shadow: var(--shadow);
    font-size: 16px;
  }
}

.error:not(:empty) {
  margin-top: 6px;
}

:host(.round) {
  --corner: 50%;

  text-align: center;

  ul {
    grid-template-columns: 112px;
    justify-content: center;
  }
}
