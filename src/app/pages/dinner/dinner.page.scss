.name {
  font-size: 1.75rem;
}

.price {
  margin-inline-end: auto;

  .display {
    font-size: 1.375rem;
  }
}

.facts > * {
  padding: 12px var(--gutter);
}

.reserved > * {
  flex: 1 1 auto;
  padding-inline: 14px;
}
