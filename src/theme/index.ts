export * from './alertColors';
export * from './colors';
export * from './shadows';
export * from './spacing';
export * from './textScale';
export * from './theme';
export * from './ThemeProvider';
export * from './typography';
