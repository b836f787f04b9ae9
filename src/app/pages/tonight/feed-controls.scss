:host,
.line {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.line {
  flex: 1 1 22rem;
  align-items: center;
  min-width: 0;
}

.area {
  display: flex;
  flex: 1 1 5rem;
  gap: 4px;
  align-items: center;
  min-width: 0;
  min-height: var(--target);
  font-weight: 600;

  ion-icon {
    color: var(--terracotta);
    font-size: 1.25em;
  }

  span {
    overflow: hidden;
    text-decoration: underline dotted var(--field-line);
    text-overflow: ellipsis;
    text-underline-offset: 4px;
    white-space: nowrap;
  }
}

.view {
  border: 1px solid var(--line);
  background: var(--surface);
  font-size: 20px;
}

.button {
  gap: 2px;
  padding-inline: 10px 14px;
}

select {
  padding-inline: 10px 2px;
  font-size: 0.875rem;
  font-weight: 600;
}

app-segments {
  flex: 1 1 auto;
}
