/** Hands content to other apps. */
export interface LinkingService {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings: () => Promise<void>;
  /** Opens the share sheet. Dismissing it is not an error. */
  shareText: (content: { title: string; message: string }) => Promise<void>;
}
