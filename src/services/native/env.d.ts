/** Build configuration, inlined by react-native-dotenv from the environment or `.env`. */
declare module '@env' {
  export const SERVER_URL: string | undefined;
}
