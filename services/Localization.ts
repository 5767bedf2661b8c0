export interface DeviceFormats {
  uses24HourClock: boolean;
  /** ISO weekday: 1 is Monday and 7 is Sunday. */
  firstWeekday: number;
}

export interface Localization {
  getFormats(): DeviceFormats;
}
