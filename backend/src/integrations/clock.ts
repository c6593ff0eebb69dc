/** The only source of the current time for rules and deadlines. */
export interface Clock {
  getDate: () => Date;
}

export const systemClock: Clock = { getDate: () => new Date() };
