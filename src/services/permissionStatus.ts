/** `undetermined` means that the system has not asked the user yet. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';
