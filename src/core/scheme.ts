export type Scheme = 'light' | 'dark';
