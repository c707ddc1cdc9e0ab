export type Unsubscribe = () => void;

export type ColorScheme = 'dark' | 'light';
