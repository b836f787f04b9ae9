// Cards out of view cost no layout or paint, which keeps a long feed smooth.
:host {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  content-visibility: auto;
  contain-intrinsic-block-size: auto 405px;
}

article {
  position: relative;
  display: flex;
  flex-direction: column;
}

h2 {
  font-size: min(1.3125rem, 10vw);
}

app-dish-photo {
  flex: none;
  aspect-ratio: 3 / 2;

  .unavailable & {
    filter: grayscale(0.8);
    opacity: 0.6;
  }
}

.body {
  flex: 1;
  gap: 10px;
  padding: 14px var(--gutter) var(--gutter);
}

.badges {
  position: absolute;
  inset: 12px 12px auto;
  pointer-events: none;

  .tag {
    padding: 5px 12px;
    border-radius: 1rem;
    box-shadow: var(--shadow);
  }

  .tag:not(.terracotta, .herb) {
    background: var(--surface);
    color: var(--ink);
  }
}

.title,
.foot {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
  align-items: baseline;

  > :first-child {
    flex: 1 1 9rem;
  }
}

.foot {
  align-items: end;
  margin-top: auto;

  app-allergen-chips {
    align-self: center;
  }
}

.price {
  font-size: 1.1875rem;
}

a {
  outline: none;
  color: inherit;
  text-decoration: none;

  // The whole card is the link.
  &::after {
    content: '';
    position: absolute;
    inset: 0;
    z-index: 1;
    border-radius: var(--radius);
  }

  &:active::after {
    background: rgb(var(--ink-rgb), 0.05);
  }

  &:focus-visible::after {
    outline: 3px solid var(--ink);
    outline-offset: -3px;
  }
}

.button {
  position: relative;
  z-index: 2;
}
