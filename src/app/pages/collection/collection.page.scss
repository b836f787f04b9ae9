.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 8.5rem), 1fr));
  gap: 12px;

  > li {
    display: grid;
  }

  @media (width >= 600px) {
    grid-template-columns: repeat(auto-fill, minmax(11rem, 1fr));
  }
}

.hint {
  margin-block: -4px;
  text-align: center;
}

.action-bar {
  flex-direction: row;
  container-type: inline-size;
  padding-block: 8px;
}

// With large text, the words would leave no room for the dishes.
@container (width < 17rem) {
  .button {
    padding-inline: 12px;
    font-size: min(1rem, 24px);
  }

  .outline span {
    display: none;
  }
}
