export interface ClockSetting {
  offsetMs: number;
  /** Real time of the change, so that the late echo of an older one is ignored. */
  setAt: number;
}

/** The only source of time for rules and rows. Demo mode and tests move it. */
export class Clock {
  #setting: ClockSetting = { offsetMs: 0, setAt: 0 };

  now(): Date {
    return new Date(Date.now() + this.#setting.offsetMs);
  }

  set(setting: ClockSetting): void {
    if (setting.setAt >= this.#setting.setAt) this.#setting = setting;
  }
}
