.cloth {
  --weave: 14px;

  height: 84px;
}

.about {
  align-items: center;
  padding: 0 var(--gutter) var(--gutter);
  text-align: center;
}

app-avatar {
  margin-top: -52px;
  box-shadow: 0 0 0 5px var(--surface);
}

h2 {
  margin-bottom: 4px;
  font-size: min(1.625rem, 10vw);
}

.wrap {
  justify-content: center;
}

.stats {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 4px;
  align-self: stretch;
  padding-top: 12px;
  border-top: 1px solid var(--line);

  li {
    display: grid;
    flex: 1 1 3.7rem;
  }

  .display {
    font-size: 1.375rem;
  }
}
