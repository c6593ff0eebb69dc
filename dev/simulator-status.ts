/** What the dev server's control API tells the panel. */
export interface SimulatorStatus {
  serverUrl: string;
  inboxUrl: string;
  /** Changes when the database is reset, so that the simulated phones start afresh too. */
  datasetId: string;
  clockOffsetMs: number;
  invites: { title: string; inviteUrl: string }[];
}
