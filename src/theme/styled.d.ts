import 'styled-components/native';
import type { Theme } from './colors';

declare module 'styled-components/native' {
  export interface DefaultTheme {
    scheme: Theme['scheme'];
    colors: Theme['colors'];
    /** The system text size, where 1 is the default. */
    fontScale: number;
  }
}
