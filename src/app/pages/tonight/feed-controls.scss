:host {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  align-items: center;
  font-size: 0.875rem;
  font-weight: 600;
}

.where,
.view {
  background: var(--surface);
  box-shadow: inset 0 0 0 1px var(--line);
}

.where {
  display: flex;
  flex: 1 1 7.5rem;
  min-width: 0;
  max-width: 22rem;
  border-radius: 22px;
}

.area {
  display: flex;
  flex: 1;
  gap: 3px;
  align-items: center;
  min-width: 0;
  min-height: var(--target);
  padding-inline: 10px 2px;
  border-radius: inherit;

  ion-icon {
    color: var(--terracotta);
    font-size: 18px;
  }

  span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

select {
  margin-inline-end: 6px;
  padding-inline-start: 4px;
  border: 0;
  border-radius: inherit;
  background: none;
  color: var(--muted);
  cursor: pointer;
  field-sizing: content;
}

option {
  background: var(--surface);
}

.choice {
  padding-inline: 12px;
  font: inherit;
}

.view {
  margin-inline-start: auto;
  font-size: 20px;
}

.caption {
  flex-basis: 100%;
  margin-bottom: -4px;
  padding-inline: 4px;
  font-size: 0.8125rem;
  font-weight: 400;
}

// Still one row on the narrowest phones.
@media (width < 380px) {
  :host {
    font-size: 0.8125rem;
  }

  .area ion-icon {
    display: none;
  }

  .choice {
    padding-inline: 9px;
  }
}
