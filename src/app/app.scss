.banners {
  font-size: min(0.8125rem, 18px);
  font-weight: 600;
  text-align: center;

  &:has(.demo, .offline) {
    padding-top: var(--ion-safe-area-top, 0);
    background: var(--sunken);
  }
}

.demo {
  display: block;
  width: 100%;
  min-height: 28px;
  color: var(--muted);
}

.offline {
  padding: 6px var(--gutter);
  background: var(--saffron-wash);
  color: var(--saffron);
}

.screens {
  position: relative;
  flex: 1;
}

.below-banner {
  --ion-safe-area-top: 0px;
}
