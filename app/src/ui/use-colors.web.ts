import { buildTheme, type Theme } from './themes';

export const variableOf = (name: string): string =>
  `--colors-${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`;

// Unistyles keeps each colour in a CSS variable. Its hook can miss a switch to light or dark that
// comes during a render; the variables cannot.
const VARIABLES = Object.fromEntries(
  Object.keys(buildTheme('coral', 'light').colors).map((name) => [
    name,
    `var(${variableOf(name)})`,
  ]),
) as Theme['colors'];

export const useColors = (): Theme['colors'] => VARIABLES;
