interface ImportMetaEnv {
  /** The development server's address, which `npm run dev` sets. */
  readonly VITE_SERVER_URL?: string;
}
