.banners {
  font-size: min(0.8125rem, 18px);
  font-weight: 600;
  text-align: center;

  &:has(.demo, .offline) {
    padding-top: var(--ion-safe-area-top, 0);
  }
}

// A small pill with a full-size target, whose lower edge lies over the header's padding.
.demo {
  position: relative;
  z-index: 1;
  display: block;
  min-height: var(--target);
  margin: 0 auto -6px;
  padding-inline: 12px;
  border: solid transparent;
  border-width: 9px 0 11px;
  border-radius: 12px / 22px;
  background: var(--sunken) padding-box;
  color: var(--muted);
  font-size: min(0.75rem, 18px);
  outline-offset: -6px;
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
