:host {
  --header-width: 1080px;
}

.page {
  gap: 14px;
  padding-top: 2px;
}

.with-map {
  height: 100%;
  padding-bottom: var(--gutter);
}

.cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 300px), 1fr));
  gap: 16px;
}
